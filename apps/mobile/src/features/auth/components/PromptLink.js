import { Button, Row, Text } from '../../../components/ui';

export function PromptLink({ prompt, ...buttonProps }) {
  return (
    <Row wrap gap="xs" justify="center" style={{ rowGap: 0 }}>
      <Text color="muted">{prompt}</Text>
      <Button variant="link" {...buttonProps} />
    </Row>
  );
}
