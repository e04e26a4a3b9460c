import { View } from 'react-native';

import { radii, useTheme } from '../../theme';

/** `progress` is between 0 and 1. */
export function ProgressBar({ progress, label, height = 4, style }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[{ height, borderRadius: radii.pill, backgroundColor: colors.divider }, style]}
    >
      <View style={{ height, width: `${percent}%`, borderRadius: radii.pill, backgroundColor: colors.primary }} />
    </View>
  );
}
