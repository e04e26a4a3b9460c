import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Switch, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row with an icon tile or `leading`, and `trailing` or, when it can be pressed, a chevron. */
export function ListRow({ title, subtitle, icon, tint, leading, trailing, isDestructive, onPress, style, ...props }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon ? <IconTile icon={icon} tint={isDestructive ? 'rose' : tint} /> : leading}
      <Stack fill>
        <Text weight="semibold" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing === undefined && onPress ? <ChevronRight size={18} color={colors.muted} /> : trailing}
    </Container>
  );
}

export function SwitchRow({ value, onValueChange, disabled, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            trackColor={{ true: colors.primary, false: colors.fieldBorder }}
            thumbColor={colors.onGradient}
            activeThumbColor={colors.onGradient}
          />
        </View>
      }
      {...props}
    />
  );
}

/** A label and its value, in a summary or a receipt. */
export function SummaryRow({ label, value, isTotal }) {
  return (
    <Row gap="lg" align="flex-start" justify="space-between">
      <Text color={isTotal ? 'text' : 'muted'} weight={isTotal ? 'semibold' : 'regular'} style={styles.summaryLabel}>
        {label}
      </Text>
      <Text weight={isTotal ? 'bold' : 'medium'} align="right" style={styles.summaryValue}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  switch: { pointerEvents: 'none' },
  summaryLabel: { maxWidth: '60%' },
  summaryValue: { flex: 1, minWidth: 0 },
});
