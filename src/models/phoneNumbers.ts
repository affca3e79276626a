const SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}()./]/gu;
const DIALABLE_NUMBER_PATTERN = /^\+?\d{3,15}$/;

/** The national trunk prefix in `+44 (0)20 …`, which must not be dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /(\+\d{1,3}\s*)\(0\)/;

/** Returns the digits of `text` with an optional leading `+`, or `undefined` if it is not one number. */
export function parsePhoneNumber(text: string): string | undefined {
  const dialableNumber = text.replace(TRUNK_PREFIX_PATTERN, '$1').replace(SEPARATOR_PATTERN, '');
  return DIALABLE_NUMBER_PATTERN.test(dialableNumber) ? dialableNumber : undefined;
}
