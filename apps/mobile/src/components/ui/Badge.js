import { View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tint = 'neutral', style }) {
  const backgroundColor = useTheme().colors.tints[tint].background;
  const badgeStyle = { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge, maxWidth: '100%' };
  return (
    <View style={[badgeStyle, { backgroundColor }, style]}>
      <Text variant="caption" weight="semibold" tint={tint}>
        {label}
      </Text>
    </View>
  );
}
