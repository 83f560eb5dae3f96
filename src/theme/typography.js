// One family per weight: each font file's name equals its PostScript name, so both platforms find it.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const MAX_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  micro: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
  footnote: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.3 },
  largeTitle: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.6 },
  display: { fontSize: 34, lineHeight: 40, fontFamily: FONT_FAMILIES.bold, letterSpacing: -1 },
};
