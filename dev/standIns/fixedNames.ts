import type { NameRequest } from '@/models/foalNames';

/**
 * After a one-letter consonant, the last five of each sex have 18, 19, 20 and 21 characters, and
 * characters that the rules forbid.
 */
const NAME_ENDINGS: Record<NameRequest['sex'], string[]> = {
  filly: [
    'ella Aurora',
    'onita',
    "ianca's Song",
    'elinda',
    'ella Donna',
    'essa',
    'onnie Evening',
    'ella of the Hills',
    'essa of the Meadow',
    'ianca of the Valley',
    'elinda of the Forest',
    'amara VI-9',
  ],
  colt: [
    'olero Night',
    'andit',
    "andit's Luck",
    'asilio',
    'aron Rouge',
    'aron',
    'entley Dancer',
    'aron of the Hills',
    'runo of the Meadow',
    'olero of the Valley',
    'entley of the Forest',
    'oreas VI-9',
  ],
};

/** Returns given names, both valid and invalid, for any initial. */
export function listFixedNames(sex: NameRequest['sex'], initialLetter: string): string[] {
  const isVowel = /^[AEIOU]/.test(initialLetter.normalize('NFD'));
  const stem = isVowel ? `${initialLetter}l` : initialLetter;
  return NAME_ENDINGS[sex].map((ending) => `${stem}${ending}`);
}
