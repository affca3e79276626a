import { capitalizeFirstLetter } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import { compareDates } from '@/models/dates';
import type { Photo } from '@/models/photos';
import { getPregnancyDay, type Pregnancy } from '@/models/pregnancy';

export type PhotoFilter = Photo['kind'] | 'all';

interface PhotoCaption {
  /** `Day 101`, or the date of a photo from outside the pregnancy. */
  readonly title: string;
  readonly details: readonly string[];
}

/** Lists the photos oldest first. Photos of one date keep the order in which they were added. */
export function listPhotos(pregnancy: Pregnancy, filter: PhotoFilter = 'all'): Photo[] {
  return pregnancy.photos
    .filter((photo) => filter === 'all' || photo.kind === filter)
    .sort((first, second) => compareDates(first.takenDate, second.takenDate));
}

export function getPhotoCaption(
  { t, formatDate }: Translator,
  pregnancy: Pregnancy,
  { kind, takenDate }: Photo,
): PhotoCaption {
  const day = getPregnancyDay(pregnancy, takenDate);
  const dateText = formatDate(takenDate);
  const kindText = t(`photos.kinds.${kind}`);
  if (day === undefined) return { title: dateText, details: [kindText] };
  return {
    title: capitalizeFirstLetter(t('gestation.dayNumber', { day })),
    details: [dateText, kindText],
  };
}
