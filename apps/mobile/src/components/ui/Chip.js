import { ScrollView, View } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter or a choice. Without `onPress` it is a plain tag. */
export function Chip({ label, isSelected = false, icon: Icon, trailingIcon: TrailingIcon, onPress, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const iconColor = useTheme().colors[color];
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {Icon && <Icon size={15} color={iconColor} />}
      <Text variant="small" weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={15} color={iconColor} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={styles.target} {...props}>
      {pill}
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.xl, alignItems: 'center' },
}));
