import type { PickedImage } from '@/models/photos';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { readonly status: 'picked'; readonly image: PickedImage }
  | { readonly status: 'cancelled' }
  | { readonly status: 'denied' };

export interface PhotoPicker {
  readonly pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** Resolves, once, with the photo of a pick during which Android destroyed the activity. */
  readonly getPendingPhoto: () => Promise<PickedImage | undefined>;
}
