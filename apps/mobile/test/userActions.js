import { screen } from '@testing-library/react-native';

export { pressButtons } from './pressButtons';

export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}
