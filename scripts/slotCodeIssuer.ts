import { createPublicKey, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { SERIAL_BYTE_COUNT } from '@/adapters/slotCodes';

const MAX_SLOT_COUNT = 255;
const PUBLIC_KEY_BYTE_COUNT = 32;

export function generateKeyPair(): { privateKeyPem: string; publicKeyHex: string } {
  const { privateKey } = generateKeyPairSync('ed25519');
  // The raw key is the tail of its SPKI encoding.
  const spki = createPublicKey(privateKey).export({ type: 'spki', format: 'der' });
  return {
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    publicKeyHex: spki.subarray(-PUBLIC_KEY_BYTE_COUNT).toString('hex'),
  };
}

/** Returns a code for `slotCount` slots, in groups of eight characters. */
export function issueSlotCode(privateKeyPem: string, slotCount: number): string {
  if (!Number.isInteger(slotCount) || slotCount < 1 || slotCount > MAX_SLOT_COUNT) {
    throw new RangeError(`slotCount ${slotCount} is not an integer from 1 to ${MAX_SLOT_COUNT}`);
  }
  const payload = Buffer.concat([Buffer.of(slotCount), randomBytes(SERIAL_BYTE_COUNT)]);
  const code = Buffer.concat([payload, sign(null, payload, privateKeyPem)]);
  return code
    .toString('hex')
    .toUpperCase()
    .replace(/.{8}(?=.)/g, '$& ');
}
