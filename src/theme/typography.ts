import type {TextStyle} from 'react-native';

import {clampToRange} from '../domain/range';

/** PostScript names, which are also the file names in assets/fonts. Never combine them with `fontWeight`. */
export const fontFamilies = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensedSemiBold: 'BarlowCondensed-SemiBold',
  condensedBold: 'BarlowCondensed-Bold',
  title: 'BarlowCondensed-ExtraBoldItalic',
} as const;

const titleStyle = {fontFamily: fontFamilies.title, textTransform: 'uppercase', paddingRight: 3} as const;
const numberStyle: TextStyle = {fontFamily: fontFamilies.condensedBold, fontVariant: ['tabular-nums']};

/** Phones clip glyphs at a line height below 1.2 em, and clip the last italic glyph without right padding. */
export const textVariants = {
  display: {...titleStyle, fontSize: 52, lineHeight: 63},
  headline: {...titleStyle, fontSize: 34, lineHeight: 41},
  title: {...titleStyle, fontSize: 25, lineHeight: 30},
  titleSmall: {...titleStyle, fontSize: 20, lineHeight: 24},
  numberLarge: {...numberStyle, fontSize: 38, lineHeight: 46},
  number: {...numberStyle, fontSize: 26, lineHeight: 32},
  numberSmall: {...numberStyle, fontSize: 20, lineHeight: 24},
  button: {
    fontFamily: fontFamilies.condensedBold,
    fontSize: 20,
    lineHeight: 24,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  overline: {
    fontFamily: fontFamilies.condensedSemiBold,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  bodyStrong: {fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19},
  label: {fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 17},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Text up to 16 pt can double. Larger text grows less, as in both systems' own type scales: 20 pt to 33, 34 pt to 36.5. */
export function getMaxFontScale(fontSize: number): number {
  return clampToRange((28 + fontSize / 4) / fontSize, {min: 1, max: MAX_FONT_SCALE});
}
