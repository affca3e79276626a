// The sizes, signatures and field offsets of the zip records that an import reads.

export const LOCAL_HEADER = { size: 30, signature: 0x04034b50, nameLength: 26, extraLength: 28 };

export const CENTRAL_HEADER = {
  size: 46,
  signature: 0x02014b50,
  flags: 8,
  method: 10,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};

export const END_RECORD = {
  size: 22,
  signature: 0x06054b50,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};

export const ZIP64_LOCATOR = { size: 20, signature: 0x07064b50, endRecordOffset: 8 };
export const ZIP64_END_RECORD = {
  size: 56,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
};
export const EXTRA_FIELD_HEADER = { size: 4, dataLength: 2 };
export const ZIP64_EXTRA_FIELD_ID = 1;
/** The value of a 32-bit field whose real value is in the Zip64 extra field. */
export const ZIP64_PLACEHOLDER = 0xffffffff;

export const ENCRYPTED_FLAG = 1;
export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;
export const MAX_COMMENT_LENGTH = 0xffff;

/** Reads an unsigned little-endian integer. Bytes past the end of `bytes` count as zero. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}
