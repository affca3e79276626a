import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heading: 'Lora_600SemiBold',
} as const;

const { regular, semibold, heading } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  dayCount: { fontFamily: heading, fontSize: 60, lineHeight: 68 },
  display: { fontFamily: heading, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: heading, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: heading, fontSize: 20, lineHeight: 26 },
  timer: { fontFamily: semibold, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  largeLabel: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  reading: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text that is already large grows less with the system's text size than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_VARIANTS[variant];
  if (fontSize >= 38) return 1.1;
  return fontSize >= 20 ? 1.5 : 2;
}
