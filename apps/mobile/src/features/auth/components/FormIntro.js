import { Stack, Text } from '../../../components/ui';

export function FormIntro({ title, message }) {
  return (
    <Stack gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Stack>
  );
}
