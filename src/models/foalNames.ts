// The studbook rules and the wire format of name suggestions. The server imports this file too.
import * as v from 'valibot';

import { countCharacters } from './textLength';

/** By breed type. The stud prefix and every space count, and the Czech letter Ch counts as two. */
export const MAX_FOAL_NAME_LENGTHS = { standard: 18, american: 20 } as const;
export const INITIAL_SOURCES = ['dam', 'sire'] as const;

/** The given name is the part after the stud prefix. A prefix must leave it this many characters. */
const MIN_GIVEN_NAME_LENGTH = 3;
const MAX_REPORT_REASON_LENGTH = 100;

/** Composes accents, and replaces the apostrophes and spacing that keyboards insert. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[’‘ʼ´`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Names that have the same key are duplicates. */
export function getNameKey(normalizedName: string): string {
  return normalizedName.toLowerCase();
}

/** Requires at least one letter, and nothing but letters, spaces and apostrophes. */
function hasValidCharacters(name: string): boolean {
  return /^[' ]*\p{L}[\p{L}' ]*$/u.test(name);
}

export function isValidPrefix(prefix: string): boolean {
  return prefix === '' || hasValidCharacters(prefix);
}

export function getMaxPrefixLength(maxLength: number): number {
  return maxLength - MIN_GIVEN_NAME_LENGTH - 1;
}

export function normalizeInitial(text: string): string {
  const initial = normalizeName(text);
  return initial.slice(0, 1).toUpperCase() + initial.slice(1).toLowerCase();
}

export function isValidInitial(initial: string): boolean {
  return /^(Ch|\p{L})$/u.test(initial);
}

/**
 * Returns the first letter of `name`, or `''` when it has none. Ch and accented letters are
 * initials of their own, which satisfies a studbook whether or not it tells them from C.
 */
export function getInitial(name: string): string {
  return normalizeInitial(/[Cc][Hh]|\p{L}/u.exec(normalizeName(name))?.[0] ?? '');
}

export function addPrefix(givenName: string, prefix: string): string {
  return prefix ? `${prefix} ${givenName}` : givenName;
}

/** `name` must start with `prefix`. */
export function removePrefix(name: string, prefix: string): string {
  return name.slice(addPrefix('', prefix).length);
}

export function getMaxGivenNameLength(prefix: string, maxLength: number): number {
  return maxLength - countCharacters(addPrefix('', prefix));
}

const CHARACTERS_MESSAGE = 'Expected letters, spaces and apostrophes only';
const normalizedNameSchema = v.pipe(v.string(), v.transform(normalizeName));

export const nameRequestSchema = v.pipe(
  v.object({
    prefix: v.optional(
      v.pipe(normalizedNameSchema, v.check(isValidPrefix, CHARACTERS_MESSAGE)),
      '',
    ),
    sex: v.picklist(['colt', 'filly']),
    initialSource: v.picklist(INITIAL_SOURCES),
    initialLetter: v.pipe(
      v.string(),
      v.transform(normalizeInitial),
      v.check(isValidInitial, 'Expected one letter or "Ch"'),
    ),
    maxLength: v.pipe(v.number(), v.integer(), v.minValue(MIN_GIVEN_NAME_LENGTH)),
    breedType: v.picklist(['standard', 'american']),
  }),
  v.forward(
    v.check(
      ({ maxLength, breedType }) => maxLength <= MAX_FOAL_NAME_LENGTHS[breedType],
      ({ input: { breedType } }) =>
        `Expected at most ${MAX_FOAL_NAME_LENGTHS[breedType]} for breedType "${breedType}"`,
    ),
    ['maxLength'],
  ),
  v.forward(
    v.check(
      ({ prefix, maxLength }) => getMaxGivenNameLength(prefix, maxLength) >= MIN_GIVEN_NAME_LENGTH,
      `Leaves fewer than ${MIN_GIVEN_NAME_LENGTH} characters of maxLength for the name`,
    ),
    ['prefix'],
  ),
);

export const nameListSchema = v.object({ names: v.array(v.string()) });

export const nameReportSchema = v.object({
  /** A given name. The stud prefix is left out because it identifies the breeder. */
  name: v.pipe(
    normalizedNameSchema,
    v.check(hasValidCharacters, CHARACTERS_MESSAGE),
    v.check(
      (name) => countCharacters(name) <= MAX_FOAL_NAME_LENGTHS.american,
      `Expected at most ${MAX_FOAL_NAME_LENGTHS.american} characters`,
    ),
  ),
  reason: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(MAX_REPORT_REASON_LENGTH),
    v.check((reason) => !reason.includes('\0'), 'Expected text without a NUL character'),
  ),
});

export type NameRequest = v.InferOutput<typeof nameRequestSchema>;
export type NameReport = v.InferOutput<typeof nameReportSchema>;
type NameRules = Pick<NameRequest, 'prefix' | 'initialLetter' | 'maxLength'>;

function isValidName(name: string, { prefix, initialLetter, maxLength }: NameRules): boolean {
  const hasChInsteadOfC = initialLetter === 'C' && getInitial(removePrefix(name, prefix)) === 'Ch';
  return (
    countCharacters(name) <= maxLength &&
    hasValidCharacters(name) &&
    name.startsWith(addPrefix(initialLetter, prefix)) &&
    !hasChInsteadOfC
  );
}

/** Returns the normalised `names` that follow `rules`, in order and without duplicates. */
export function selectValidNames(names: readonly string[], rules: NameRules): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names.map(normalizeName)) {
    if (!isValidName(name, rules)) continue;
    const key = getNameKey(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}
