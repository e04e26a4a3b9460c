import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Svg, { Circle, SvgXml } from 'react-native-svg';

import { useTheme } from '../../theme';

const RING_COUNT = 6;

export function BrandMark({ size = 32, color }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Circle cx={14} cy={18} r={9.5} fill="none" stroke={color ?? colors.primary} strokeWidth={5} />
      <Circle cx={26} cy={6} r={4} fill={colors.accent} />
    </Svg>
  );
}

export function BrandGradient({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ overflow: 'hidden' }, style]}
      {...props}
    />
  );
}

/** Alternating solid and dotted rings, after àdìrẹ cloth. `style` positions them within a BrandGradient. */
export function AdireRings({ size, style }) {
  const center = size / 2;
  const radii = Array.from({ length: RING_COUNT }, (_, index) => ((center - 3) * (index + 1)) / RING_COUNT);
  return (
    <View aria-hidden style={[{ position: 'absolute', pointerEvents: 'none', opacity: 0.16 }, style]}>
      <Svg width={size} height={size}>
        {radii.map((radius, index) => (
          <Circle
            key={radius}
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke="#BBF7D0"
            {...(index % 2 ? { strokeWidth: 4.5, strokeLinecap: 'round', strokeDasharray: [0.1, 11] } : {})}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Wraps Iconify icon data in a component with a lucide icon's `size` and `color` props. */
export function createLogoIcon({ body, width, height }) {
  const xml = `<svg viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return function LogoIcon({ size, color }) {
    return <SvgXml xml={xml} width={size} height={size} color={color} />;
  };
}
