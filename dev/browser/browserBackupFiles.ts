import type { BackupFiles } from '@/services/backupFiles';

import { createExportUri } from './browserFileStore';
import { browserShareSheet } from './browserShareSheet';
import { createElement } from './domElements';

const isAndroid = navigator.userAgent.includes('Android');

const pickedBlobs = new Map<string, Blob>();

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = createElement('input', {
      type: 'file',
      onchange: () => resolve(input.files?.[0]),
      oncancel: () => resolve(undefined),
    });
    input.click();
  });
}

async function downloadFile(uri: string): Promise<boolean> {
  await browserShareSheet.shareFile(uri, 'application/zip');
  return true;
}

export const browserBackupFiles: BackupFiles = {
  hasPhotosInCloudBackup: !isAndroid,
  saveToDirectory: isAndroid ? downloadFile : undefined,

  computeDigest: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),

  createArchive(fileName) {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      writeBytes: (bytes) => void chunks.push(bytes.slice()),
      close: () => createExportUri(new Blob(chunks), fileName),
    };
  },

  async pickFile() {
    const file = await openFileChooser();
    if (!file) return undefined;
    const uri = `picked:${crypto.randomUUID()}`;
    pickedBlobs.set(uri, file);
    return { uri, name: file.name, byteCount: file.size };
  },

  async readRange(uri, offset, byteCount) {
    const blob = pickedBlobs.get(uri);
    if (!blob) throw new Error(`No picked file has uri ${uri}`);
    return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
  },

  deleteFile: async (uri) => void pickedBlobs.delete(uri),
};
