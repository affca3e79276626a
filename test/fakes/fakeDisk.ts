/** Counts the writes of the key-value store and the file store, and fails them on request. */
export function createFakeDisk() {
  let writeCount = 0;
  let isFailingWrite = (_writeIndex: number) => false;

  return {
    getWriteCount: () => writeCount,

    /** Lets `successCount` more writes succeed, then fails the next `failureCount`. */
    failWrites({ successCount = 0, failureCount = Infinity } = {}) {
      const firstIndex = writeCount + successCount;
      isFailingWrite = (index) => index >= firstIndex && index < firstIndex + failureCount;
    },

    allowWrites() {
      isFailingWrite = () => false;
    },

    recordWrite(target: string) {
      writeCount += 1;
      if (isFailingWrite(writeCount - 1)) throw new Error(`Injected write failure for ${target}`);
    },
  };
}

export type FakeDisk = ReturnType<typeof createFakeDisk>;
