import type { Photo, PickedImage } from '@/models/photos';
import type { PhotoFilter } from '@/selectors/photos';

import type { PregnancyParams } from './params';

export type SharingRoutes = {
  Photos: PregnancyParams;
  /** Edits `photoId`, or adds a photo that starts with `image` and `kind`. */
  PhotoForm: PregnancyParams & { photoId?: string; image?: PickedImage; kind?: Photo['kind'] };
  PhotoViewer: PregnancyParams & { photoId: string; filter: PhotoFilter };
  Share: PregnancyParams;
  CardPreview: PregnancyParams & { cardId: string };
  RecordPreview: PregnancyParams;
  AlbumPreview: PregnancyParams;
};
