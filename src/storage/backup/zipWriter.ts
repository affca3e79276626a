import JSZip from 'jszip';

import type { ArchiveWriter } from '@/services/backupFiles';

import type { BackupJob } from './backupJob';

/** Writes the content of the next entry. The last call also writes the central directory. */
export type WriteNextEntry = (content: Uint8Array) => Promise<void>;

interface DeferredZip {
  readonly stream: JSZip.JSZipStreamHelper<Uint8Array>;
  /** One function for each entry, in order, that supplies its content. */
  readonly contentResolvers: ((content: Uint8Array) => void)[];
}

/** Each entry is a pending promise, so that only one entry's content is in memory at a time. */
async function createDeferredZip(
  job: BackupJob,
  entryNames: readonly string[],
): Promise<DeferredZip> {
  const zip = new JSZip();
  const contentResolvers: DeferredZip['contentResolvers'] = [];
  const date = new Date(job.services.clock.getNow());
  for (const entryName of entryNames) {
    const content = new Promise<Uint8Array>((resolve) => contentResolvers.push(resolve));
    zip.file(entryName, content, { date, createFolders: false });
    await job.yieldIfDue();
  }
  // JPEG does not compress, and deflating in JavaScript is about 20 times slower.
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  return { stream, contentResolvers };
}

/** Starts a zip of `entryNames` in `output`. Call the result once for each name, in order. */
export async function startZip(
  job: BackupJob,
  output: ArchiveWriter,
  entryNames: readonly string[],
): Promise<WriteNextEntry> {
  const { stream, contentResolvers } = await createDeferredZip(job, entryNames);
  const pendingChunks: Uint8Array[] = [];
  let streamError: Error | undefined;
  stream.on('data', (chunk) => pendingChunks.push(chunk));
  stream.on('error', (error) => (streamError = error));

  /** jszip processes 16 KiB for each setImmediate, and would not yield until the entry ends. */
  async function advanceStream(): Promise<void> {
    stream.resume();
    // The first turn applies the resume, and the second processes a block.
    await new Promise((resolve) => setImmediate(() => setImmediate(resolve)));
    stream.pause();
    if (streamError) throw streamError;
  }

  return async function writeNextEntry(content) {
    contentResolvers.shift()?.(content);
    // All chunks of an entry arrive together, once its CRC is known.
    while (pendingChunks.length === 0) {
      await job.yieldIfDue();
      await advanceStream();
    }
    for (const chunk of pendingChunks.splice(0)) {
      output.writeBytes(chunk);
      await job.yieldIfDue();
    }
  };
}
