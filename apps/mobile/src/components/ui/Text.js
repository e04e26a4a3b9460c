import { Text as NativeText } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, textVariants, useTheme } from '../../theme';

/** `color` names a theme colour; `tint` names a tint, whose foreground is used instead. */
export function Text({ variant = 'body', weight, color = 'text', tint, align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: tint ? colors.tints[tint].foreground : colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

/** Bold text with tabular figures, for amounts of money. */
export function AmountText({ style, ...props }) {
  return <Text weight="bold" style={[{ fontVariant: ['tabular-nums'], letterSpacing: -0.3 }, style]} {...props} />;
}
