import { joinDetails } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import type { Mare } from '@/models/mare';
import type { StoredImage } from '@/models/photos';
import { getLastBreedingDate, getPregnancyDay, type Pregnancy } from '@/models/pregnancy';
import { listFoalDetails, listFoalingTimes } from '@/selectors/foalingText';
import { listLiveFoals } from '@/selectors/keepsakes';
import type { LabelledValue } from '@/selectors/labelledValues';
import { getPhotoCaption, listPhotos } from '@/selectors/photos';
import { formatPregnancyTitle } from '@/selectors/pregnancySummary';

import { buildCoverSceneSvg } from './drawings';
import type { Markup } from './markup';

/** Every photo is inlined in one HTML string, so a larger album is split into several PDFs. */
export const MAX_PHOTOS_PER_VOLUME = 60;

export interface AlbumPhoto {
  readonly image: StoredImage;
  readonly title: string;
  readonly details: readonly string[];
  readonly gestationDay: number | undefined;
  readonly note: string | undefined;
}

export interface AlbumFoal {
  readonly image: StoredImage | undefined;
  readonly name: string;
  readonly facts: readonly LabelledValue[];
  readonly firstHours: readonly LabelledValue[];
}

/** What one volume of the album shows. The PDF and its preview both render this. */
export interface AlbumContent {
  readonly overline: string;
  readonly title: string;
  readonly subtitles: readonly string[];
  readonly sceneSvg: Markup;
  readonly portrait: StoredImage | undefined;
  readonly photos: readonly AlbumPhoto[];
  /** Empty in all volumes but the last. */
  readonly foals: readonly AlbumFoal[];
}

export function countAlbumVolumes(pregnancy: Pregnancy): number {
  return Math.max(1, Math.ceil(pregnancy.photos.length / MAX_PHOTOS_PER_VOLUME));
}

function listSubtitles(translator: Translator, pregnancy: Pregnancy): string[] {
  const { sire, endDate } = pregnancy;
  const breedingDate = getLastBreedingDate(pregnancy);
  const sireLines = sire ? [translator.t('documents.album.sire', { sire })] : [];
  if (!breedingDate) return sireLines;
  const period = endDate
    ? translator.formatDateRange(breedingDate, endDate)
    : formatPregnancyTitle(translator, pregnancy);
  return [...sireLines, period];
}

function listAlbumFoals(translator: Translator, mare: Mare, pregnancy: Pregnancy): AlbumFoal[] {
  return listLiveFoals(pregnancy).map((foal, index) => ({
    image: foal.photo,
    name: foal.name ?? translator.t(`documents.card.unnamed.${foal.sex}`),
    facts: listFoalDetails(translator, mare, { foal, pregnancy }),
    // The session's times belong to the first foal.
    firstHours: index === 0 ? listFoalingTimes(translator, pregnancy.foalingSession) : [],
  }));
}

/** `volumeNumber` starts at 1. The photos are shared evenly between the volumes. */
export function buildAlbumContent(
  translator: Translator,
  mare: Mare,
  pregnancy: Pregnancy,
  volumeNumber: number,
): AlbumContent {
  const { t } = translator;
  const volumeCount = countAlbumVolumes(pregnancy);
  const volumeSize = Math.ceil(pregnancy.photos.length / volumeCount);
  const photos = listPhotos(pregnancy).slice(
    (volumeNumber - 1) * volumeSize,
    volumeNumber * volumeSize,
  );
  return {
    overline: joinDetails(
      t('documents.titles.album'),
      volumeCount > 1 && t('documents.album.volume', { number: volumeNumber }),
    ),
    title: mare.name,
    subtitles: listSubtitles(translator, pregnancy),
    sceneSvg: buildCoverSceneSvg(mare.wallpaperId, pregnancy.outcome),
    portrait: mare.photo,
    photos: photos.map((photo) => ({
      ...getPhotoCaption(translator, pregnancy, photo),
      image: photo.image,
      gestationDay: getPregnancyDay(pregnancy, photo.takenDate),
      note: photo.note,
    })),
    foals: volumeNumber === volumeCount ? listAlbumFoals(translator, mare, pregnancy) : [],
  };
}

export function listAlbumImages({ portrait, photos, foals }: AlbumContent): StoredImage[] {
  const pageImages = [...photos, ...foals].map(({ image }) => image);
  return [portrait, ...pageImages].filter((image) => image !== undefined);
}
