export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };
export const radii = { badge: 6, control: 12, card: 20, pill: 999 };
export const sizes = { touchTarget: 44, control: 52, row: 56 };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  small: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  section: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.semibold, letterSpacing: -0.2 },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  balance: { fontSize: 34, lineHeight: 44, fontFamily: fontFamilies.bold, letterSpacing: -0.8 },
};

export const MAX_FONT_SCALE = 1.6;
