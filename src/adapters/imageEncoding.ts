import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

const MASTER_LONG_EDGE_PX = 1600;
const THUMBNAIL_LONG_EDGE_PX = 400;
const JPEG_QUALITY = 0.7;

/** Re-encodes `uri` as a JPEG within `maxLongEdgePx`. The output has no EXIF or location tags. */
export async function encodeJpeg(
  uri: string,
  maxLongEdgePx: number,
  options?: Pick<SaveOptions, 'base64'>,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size is used because a picker's reported size can ignore EXIF rotation.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxLongEdgePx) {
      const isLandscape = image.width >= image.height;
      context.resize(isLandscape ? { width: maxLongEdgePx } : { height: maxLongEdgePx });
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    return await image.saveAsync({ ...options, format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

export async function encodeMasterAndThumbnail(
  uri: string,
): Promise<{ master: ImageResult; thumbnail: ImageResult }> {
  const master = await encodeJpeg(uri, MASTER_LONG_EDGE_PX);
  return { master, thumbnail: await encodeJpeg(master.uri, THUMBNAIL_LONG_EDGE_PX) };
}
