/** At 4 bytes a character, a name leaves room for the title and date within 255 bytes. */
const MAX_PART_LENGTH = 40;

function sanitizePart(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_PART_LENGTH).join('');
}

/** `Bella-Pregnancy-record-2027-04-09.pdf`. Only the letters and digits of `parts` are kept. */
export function buildFileName(parts: readonly string[], extension: 'jpg' | 'pdf'): string {
  return `${parts.map(sanitizePart).filter(Boolean).join('-')}.${extension}`;
}
