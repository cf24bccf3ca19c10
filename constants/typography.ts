import type { TextStyle } from 'react-native';

export const Fonts = {
  regular: 'Poppins_400Regular',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  extraBold: 'Poppins_800ExtraBold',
  accidentals: 'ClefstepAccidentals',
} as const;

export const TextStyles = {
  /** Read from a tablet on the music stand. */
  poster: { fontFamily: Fonts.extraBold, fontSize: 128, lineHeight: 148, letterSpacing: -3 },
  display: { fontFamily: Fonts.extraBold, fontSize: 64, lineHeight: 76, letterSpacing: -1.5 },
  figure: { fontFamily: Fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: Fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: Fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  section: { fontFamily: Fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: Fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: Fonts.regular, fontSize: 13, lineHeight: 19 },
  bodyStrong: { fontFamily: Fonts.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: Fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: Fonts.semiBold, fontSize: 12, lineHeight: 17 },
  small: { fontFamily: Fonts.regular, fontSize: 11, lineHeight: 16 },
  smallStrong: { fontFamily: Fonts.semiBold, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TextStyles;
