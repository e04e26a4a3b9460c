import { View } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export function IconButton({ icon: Icon, label, isOutlined, badgeCount = 0, color = 'text', style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={[styles.button, isOutlined && styles.outline, style]} {...props}>
      <Icon size={isOutlined ? 20 : 22} color={colors[color]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="onGradient" maxFontSizeMultiplier={1}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider, borderRadius: radii.control },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.unread,
  },
}));
