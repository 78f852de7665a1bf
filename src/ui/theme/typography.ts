import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  display: 'RammettoOne_400Regular',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

const { display, regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  timer: { fontFamily: bold, fontSize: 60, lineHeight: 70, fontVariant: ['tabular-nums'] },
  display: { fontFamily: display, fontSize: 34, lineHeight: 50 },
  title: { fontFamily: display, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: display, fontSize: 18, lineHeight: 28 },
  subheading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: medium, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  smallLabel: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: bold, fontSize: 13, lineHeight: 18, letterSpacing: 1, textTransform: 'uppercase' },
  tiny: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  /** Only inside a plan block, whose full name is in the day list. */
  micro: { fontFamily: semibold, fontSize: 10, lineHeight: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Large, bold and uppercase text grows less, so that its words still fit on a line. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  timer: 1,
  display: 1.15,
  title: 1.25,
  heading: 1.4,
  overline: 1.5,
  button: 1.5,
  label: 1.6,
};
