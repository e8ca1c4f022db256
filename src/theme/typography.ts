/** Each weight is its own family, named after its file in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

const { regular, semibold, bold } = FONT_FAMILIES;

export const typography = {
  display: {
    fontFamily: bold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
  },
  largeTitle: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  /** Step text, which is read from a distance. */
  largeBody: { fontFamily: regular, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
