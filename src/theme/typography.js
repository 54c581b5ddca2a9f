/** PostScript names, which both platforms resolve to the bundled files. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

// The font clips below a line height of 1.5 times its size.
export const TEXT_VARIANTS = {
  hero: {fontSize: 36, lineHeight: 54, fontFamily: FONT_FAMILIES.bold},
  display: {fontSize: 28, lineHeight: 44, fontFamily: FONT_FAMILIES.bold},
  title: {fontSize: 22, lineHeight: 34, fontFamily: FONT_FAMILIES.bold},
  heading: {fontSize: 19, lineHeight: 30, fontFamily: FONT_FAMILIES.bold},
  section: {fontSize: 16, lineHeight: 26, fontFamily: FONT_FAMILIES.bold},
  body: {fontSize: 15, lineHeight: 24, fontFamily: FONT_FAMILIES.regular},
  caption: {fontSize: 13, lineHeight: 20, fontFamily: FONT_FAMILIES.regular},
  small: {fontSize: 12, lineHeight: 18, fontFamily: FONT_FAMILIES.regular},
};

export const MAX_FONT_SCALE = 1.6;
/** For text that shares a fixed row with other controls: the top bar and the tiles. */
export const MAX_BAR_FONT_SCALE = 1.1;
