import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { PLATFORMS } from '../platforms';

export function PlatformTile({ platform, size = 46 }) {
  const { colors, isDark } = useTheme();
  const { Logo, color, isBlack } = PLATFORMS[platform];
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.3,
    backgroundColor: color,
    // A black tile would merge with a dark card.
    borderWidth: isBlack && isDark ? 1 : 0,
    borderColor: colors.buttonBorder,
  };
  return (
    <View aria-hidden style={style}>
      <Logo size={size * 0.48} color={colors.onGradient} />
    </View>
  );
}
