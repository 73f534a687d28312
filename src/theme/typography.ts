import type { TextStyle } from 'react-native';

/** Each is the font's file name on Android and its PostScript name on iOS. */
export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  semiBold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
  figure: 'Oxanium-Bold',
};

const { regular, semiBold, bold, figure } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  pageTitle: { fontFamily: bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 27 },
  header: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  control: { fontFamily: semiBold, fontSize: 16, lineHeight: 21 },
  sectionTitle: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  lead: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  chartLabel: { fontFamily: regular, fontSize: 11, lineHeight: 15 },
  readout: { fontFamily: figure, fontSize: 66, lineHeight: 72 },
  figureLarge: { fontFamily: figure, fontSize: 44, lineHeight: 50 },
  figure: { fontFamily: figure, fontSize: 24, lineHeight: 29 },
  figureSmall: { fontFamily: figure, fontSize: 19, lineHeight: 24 },
  badge: { fontFamily: figure, fontSize: 16, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
