import { StyleSheet, type TextStyle } from 'react-native';

import type { Language } from '@/domain/language';

const BODY = 'Inter_400Regular';
const BODY_STRONG = 'Inter_600SemiBold';
const HEADING = 'SpaceGrotesk_600SemiBold';
const HEADING_STRONG = 'SpaceGrotesk_700Bold';

const FONT_WEIGHTS = { [BODY]: '400', [BODY_STRONG]: '600', [HEADING]: '600', [HEADING_STRONG]: '700' } as const;

export type FontFamily = keyof typeof FONT_WEIGHTS;

interface VariantStyle extends TextStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
}

const LATIN_STYLES = StyleSheet.create({
  display: { fontFamily: HEADING_STRONG, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: HEADING_STRONG, fontSize: 27, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: HEADING, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: HEADING, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  overline: { fontFamily: HEADING, fontSize: 11, lineHeight: 15, letterSpacing: 1.8, textTransform: 'uppercase' },
  body: { fontFamily: BODY, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: BODY_STRONG, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: BODY_STRONG, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: BODY_STRONG, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: BODY, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BODY_STRONG, fontSize: 11.5, lineHeight: 16 },
  numeralSmall: { fontFamily: HEADING, fontSize: 17, lineHeight: 22, fontVariant: ['tabular-nums'] },
  // The font's tabular 1 has a slab serif, which makes a large 11 hard to read.
  numeral: { fontFamily: HEADING_STRONG, fontSize: 34, lineHeight: 40, fontVariant: ['proportional-nums'] },
  clock: {
    fontFamily: HEADING_STRONG,
    fontSize: 76,
    lineHeight: 82,
    letterSpacing: 2,
    fontVariant: ['proportional-nums'],
  },
} satisfies Record<string, VariantStyle>);

export type TextVariant = keyof typeof LATIN_STYLES;

const CJK_LANGUAGES: readonly Language[] = ['ja', 'zh', 'ko'];
/** Full-width glyphs look larger than Latin ones, and a heading would leave its last character on a line alone. */
const CJK_HEADING_RATIO = 0.92;
const CJK_MIN_LINE_HEIGHT_RATIO = 1.38;

/** The bundled fonts have no CJK glyphs, so those languages use the system face, except for numerals. */
function convertToCjkStyle(style: VariantStyle): TextStyle {
  if (style.fontVariant) return style;
  return {
    fontSize:
      style.fontSize > LATIN_STYLES.button.fontSize ? Math.round(style.fontSize * CJK_HEADING_RATIO) : style.fontSize,
    fontWeight: FONT_WEIGHTS[style.fontFamily],
    lineHeight: Math.max(style.lineHeight, Math.round(style.fontSize * CJK_MIN_LINE_HEIGHT_RATIO)),
  };
}

const CJK_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(LATIN_STYLES).map(([variant, style]) => [variant, convertToCjkStyle(style)]),
  ) as Record<TextVariant, TextStyle>,
);

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  return (CJK_LANGUAGES.includes(language) ? CJK_STYLES : LATIN_STYLES)[variant];
}

const MAX_BODY_FONT_SCALE = 2;

/** Lower than the limit of body text, which needs the width more than its icon does. */
export const MAX_ICON_FONT_SCALE = 1.5;

/** Large text grows less with the system font scale, so that long words fit a line and a title stays the largest. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1,
  display: 1.4,
  numeral: 1.4,
  title: 1.4,
  heading: 1.65,
  subheading: 1.8,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE;
}
