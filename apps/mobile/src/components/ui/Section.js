import { spacing } from '../../theme';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A heading, with an optional `{ label, onPress }` link, above its content. */
export function Section({ title, action, children }) {
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="section" role="heading" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action && <Button variant="link" style={{ marginVertical: -spacing.sm }} {...action} />}
      </Row>
      {children}
    </Stack>
  );
}

/** The small capitals above a group of rows. */
export function GroupLabel({ children, style }) {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="muted"
      role="heading"
      style={[{ textTransform: 'uppercase', letterSpacing: 0.3 }, style]}
    >
      {children}
    </Text>
  );
}
