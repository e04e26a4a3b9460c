import { Divider, Row, Stack, Text } from '../../../components/ui';

export function OrDivider() {
  const line = (
    <Stack fill>
      <Divider />
    </Stack>
  );
  return (
    <Row gap="md">
      {line}
      <Text variant="small" color="muted">
        or use your email
      </Text>
      {line}
    </Row>
  );
}
