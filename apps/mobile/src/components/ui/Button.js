import { ActivityIndicator } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { playPressHaptic } from '../../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onDanger',
  dangerSecondary: 'danger',
  link: 'link',
  onGradient: 'gradientStart',
  onGradientSecondary: 'onGradient',
};

/** `variant` is a key of CONTENT_COLORS. `fill` shares a row's width with other buttons, in proportion. */
export function Button({ label, onPress, variant = 'primary', icon: Icon, isBusy, isCompact, fill, style, ...props }) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const iconColor = useTheme().colors[color];

  function handlePress() {
    if (isBusy) return;
    if (variant === 'primary') playPressHaptic();
    onPress();
  }

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, styles[variant], isCompact && styles.compact, fill && { flex: Number(fill) }, style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={iconColor} /> : Icon && <Icon size={18} color={iconColor} />}
      <Text weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => {
  const outline = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.buttonBorder };
  return {
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
    },
    compact: { minHeight: sizes.touchTarget },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    secondary: outline,
    danger: { backgroundColor: colors.danger },
    dangerSecondary: outline,
    link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
    onGradient: { backgroundColor: colors.onGradient },
    onGradientSecondary: { backgroundColor: 'rgba(255, 255, 255, 0.16)' },
  };
});
