import { screen } from '@testing-library/react-native';

/** Presses each named button in turn, once it appears. */
export async function pressButtons(user, ...names) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}
