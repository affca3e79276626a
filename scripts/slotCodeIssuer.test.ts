import { describe, expect, it } from 'vitest';

import { verifySlotCode } from '@/adapters/slotCodes';

import { generateKeyPair, issueSlotCode } from './slotCodeIssuer';

const { privateKeyPem, publicKeyHex } = generateKeyPair();
const code = issueSlotCode(privateKeyPem, 3);

describe('an issued slot code', () => {
  it('verifies with its slot count', () => {
    expect(verifySlotCode(code, publicKeyHex)).toMatchObject({ status: 'valid', slotCount: 3 });
  });

  it.each([
    ['line breaks', ` ${code.replaceAll(' ', '\r\n')}\t`],
    ['lower case and dashes', code.toLowerCase().replaceAll(' ', '-')],
    ['zero-width spaces', code.replaceAll(' ', '\u200B')],
  ])('has the same serial when pasted with %s', (_description, pastedCode) => {
    expect(verifySlotCode(pastedCode, publicKeyHex)).toEqual(verifySlotCode(code, publicKeyHex));
  });

  it.each([
    ['has the letter O for a zero', `O${code.slice(1)}`, 'invalidCharacter'],
    ['is truncated', code.slice(0, -5), 'invalidLength'],
    ['has an altered slot count', `09${code.slice(2)}`, 'invalidSignature'],
    [
      'is signed by another key',
      issueSlotCode(generateKeyPair().privateKeyPem, 3),
      'invalidSignature',
    ],
    ['holds no valid curve point', 'F'.repeat(146), 'invalidSignature'],
  ])('is refused when it %s', (_description, invalidCode, expectedStatus) => {
    expect(verifySlotCode(invalidCode, publicKeyHex).status).toBe(expectedStatus);
  });

  it('is refused by a build without a public key', () => {
    expect(verifySlotCode(code, undefined).status).toBe('noPublicKey');
  });
});

describe('issueSlotCode', () => {
  it.each([0, 1.5, 256, NaN])('rejects slotCount %d', (slotCount) => {
    expect(() => issueSlotCode(privateKeyPem, slotCount)).toThrow('integer from 1 to 255');
  });
});
