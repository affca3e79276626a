interface Size {
  width: number;
  height: number;
}

/** Stands in for `ImageManipulator.manipulate` on an image of `sourceSize`. */
export function createFakeImageManipulator(sourceSize: Size) {
  const saveRequests: object[] = [];
  let unreleasedCount = 0;

  function createNativeObject<Members>(members: Members) {
    unreleasedCount += 1;
    return { ...members, release: () => (unreleasedCount -= 1) };
  }

  function createImage(size: Size) {
    return createNativeObject({
      ...size,
      async saveAsync(options: { base64?: boolean }) {
        saveRequests.push(options);
        const name = `${size.width}x${size.height}`;
        const base64 = options.base64 ? `base64 of ${name}` : undefined;
        return { ...size, uri: `file:///cache/${name}.jpg`, base64 };
      },
    });
  }

  return {
    saveRequests,
    countUnreleasedObjects: () => unreleasedCount,

    manipulate() {
      let size = sourceSize;
      return createNativeObject({
        resize({ width, height = 0 }: Partial<Size>) {
          const scale = width ? width / size.width : height / size.height;
          size = { width: size.width * scale, height: size.height * scale };
        },
        renderAsync: async () => createImage(size),
      });
    },
  };
}
