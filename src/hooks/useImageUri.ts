import type { ImageDraft } from '@/actions/images';
import { getPhotoPath } from '@/storage/keys';

import { useServices } from './useAppContext';
import { useAppState } from './useAppState';

export function useImageUri(
  image: ImageDraft | undefined,
  size: 'thumbnail' | 'full',
): string | undefined {
  const { fileStore } = useServices();
  const generation = useAppState((state) => state.generation);
  if (!image) return undefined;
  if ('uri' in image) return size === 'full' ? image.uri : image.thumbnailUri;

  const fileName = size === 'full' ? image.fileName : image.thumbnailFileName;
  return fileStore.getUri(getPhotoPath(generation, fileName));
}
