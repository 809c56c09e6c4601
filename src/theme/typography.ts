import type { TextStyle } from 'react-native';

/** PostScript names, which select the same font file on iOS and Android. */
export const fonts = {
  display: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
} as const;

export const typography = {
  largeNumber: { fontFamily: fonts.display, fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  screenTitle: { fontFamily: fonts.display, fontSize: 32, lineHeight: 37, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 22, letterSpacing: -0.2 },
  barTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  rowLabel: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: fonts.mono,
    fontSize: 11.5,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 13 },
  code: { fontFamily: fonts.mono, fontSize: 32, lineHeight: 40, letterSpacing: 3 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const DEFAULT_MAX_FONT_SCALE = 2;

/** Lower limits for text that is already large, is in upper case or has a fixed width. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeNumber: 1.3,
  screenTitle: 1.3,
  heading: 1.5,
  subheading: 1.6,
  caption: 1.7,
  tabLabel: 1.15,
  code: 1.1,
};
