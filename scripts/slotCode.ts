import { readFileSync, writeFileSync } from 'node:fs';

import { generateKeyPair, issueSlotCode } from './slotCodeIssuer';

const USAGE = `Usage:
  npm run slot-code -- generate-key <private-key.pem>
  npm run slot-code -- issue <private-key.pem> <slot-count>`;

function runCommand([command, keyPath, slotCount]: string[]): string {
  if (command === 'generate-key' && keyPath) {
    const { privateKeyPem, publicKeyHex } = generateKeyPair();
    // The "wx" flag refuses to overwrite a key that released builds may depend on.
    writeFileSync(keyPath, privateKeyPem, { flag: 'wx', mode: 0o600 });
    return `SLOT_CODE_PUBLIC_KEY=${publicKeyHex}`;
  }
  if (command === 'issue' && keyPath && slotCount) {
    return issueSlotCode(readFileSync(keyPath, 'utf8'), Number(slotCount));
  }
  throw new Error(USAGE);
}

try {
  console.log(runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
