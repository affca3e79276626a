import { describe, expect, it } from 'vitest';

import { buildFileName } from './fileNames';

describe('buildFileName', () => {
  it.each([
    ['<b>Žofie & "Bee"</b>', 'b-Žofie-Bee-b-Album.pdf'],
    ['../a\\b:c*?%#', 'a-b-c-Album.pdf'],
    ['Z\u030Cofie', 'Žofie-Album.pdf'],
    ['🐴', 'Album.pdf'],
  ])('turns %s into %s', (name, expectedFileName) => {
    expect(buildFileName([name, 'Album'], 'pdf')).toBe(expectedFileName);
  });

  it('stays within 255 bytes for 80 four-byte letters', () => {
    const fileName = buildFileName(['𠮷'.repeat(80), 'Oznámení o narození', '2027-04-16'], 'jpg');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
