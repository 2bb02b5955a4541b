// Each weight is its own family, because Android 8 and earlier know only two weights. app.config.js embeds the fonts.
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  barTitle: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};
