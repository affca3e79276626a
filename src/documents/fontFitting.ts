import { countCharacters } from '@/models/textLength';

/** Shrinks text beyond `fullSizeLength` characters, so that it covers about the same area. */
export function fitFontSize(text: string, maxFontSize: number, fullSizeLength: number): number {
  return maxFontSize * Math.min(1, Math.sqrt(fullSizeLength / countCharacters(text)));
}
