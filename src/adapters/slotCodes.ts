import { hashes, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { SlotCodeResult } from '@/models/purchases';

// Hermes has no crypto.subtle, so the library's synchronous API needs a SHA-512 implementation.
hashes.sha512 = sha512;

// A code is hexadecimal: a 1-byte slot count, the serial, then the Ed25519 signature of both.
export const SERIAL_BYTE_COUNT = 8;
const PAYLOAD_BYTE_COUNT = 1 + SERIAL_BYTE_COUNT;
const SIGNATURE_BYTE_COUNT = 64;
const CODE_LENGTH = 2 * (PAYLOAD_BYTE_COUNT + SIGNATURE_BYTE_COUNT);

/** Whitespace, dashes and the invisible characters that mail clients insert into long lines. */
const IGNORED_CHARACTER_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;
const PUBLIC_KEY_PATTERN = /^[\da-f]{64}$/i;

export function verifySlotCode(code: string, publicKeyHex = ''): SlotCodeResult {
  if (!PUBLIC_KEY_PATTERN.test(publicKeyHex)) return { status: 'noPublicKey' };

  const codeHex = code.replace(IGNORED_CHARACTER_PATTERN, '');
  if (/[^\da-f]/i.test(codeHex)) return { status: 'invalidCharacter' };
  if (codeHex.length !== CODE_LENGTH) return { status: 'invalidLength' };

  const bytes = hexToBytes(codeHex);
  const payload = bytes.slice(0, PAYLOAD_BYTE_COUNT);
  const signature = bytes.slice(PAYLOAD_BYTE_COUNT);
  if (!verify(signature, payload, hexToBytes(publicKeyHex), { zip215: false })) {
    return { status: 'invalidSignature' };
  }
  const [slotCount = 0] = payload;
  return { status: 'valid', slotCount, serial: bytesToHex(payload.slice(1)) };
}
