import { describe, expect, it } from 'vitest';

import { getTranslator } from '@/i18n/translator';
import { buildFoal, buildFoaledPregnancy, buildMare, buildPregnancy } from '@test/builders';
import { buildPhoto, buildPhotos, ESCAPED_MARKUP_NAME, MARKUP_NAME } from '@test/sharingBuilders';

import { buildAlbumContent, countAlbumVolumes } from './albumContent';
import { buildAlbumHtml } from './albumHtml';

const translator = getTranslator('en');

function buildHtml(pregnancy, mare = buildMare()) {
  return buildAlbumHtml(translator, buildAlbumContent(translator, mare, pregnancy, 1), new Map());
}

function buildVolumes(pregnancy) {
  return Array.from({ length: countAlbumVolumes(pregnancy) }, (_, index) =>
    buildAlbumContent(translator, buildMare(), pregnancy, index + 1),
  );
}

describe('buildAlbumContent', () => {
  it.each([
    [0, [0]],
    [60, [60]],
    [61, [31, 30]],
    [121, [41, 41, 39]],
  ])('splits %i photos into volumes of %j', (photoCount, expectedSizes) => {
    const volumes = buildVolumes(buildPregnancy({ photos: buildPhotos(photoCount) }));

    expect(volumes.map(({ photos }) => photos.length)).toEqual(expectedSizes);
  });

  it('orders photos by date', () => {
    const [volume] = buildVolumes(buildPregnancy({ photos: buildPhotos(3).toReversed() }));

    expect(volume.photos.map(({ title }) => title)).toEqual(['Day 15', 'Day 20', 'Day 25']);
  });

  it('titles a photo from before the breeding with its date', () => {
    const [volume] = buildVolumes(
      buildPregnancy({ photos: [buildPhoto({ takenDate: '2026-05-01' })] }),
    );

    expect(volume.photos[0].title).toBe('1 May 2026');
  });

  it('puts the foal in the last volume only', () => {
    const volumes = buildVolumes(buildFoaledPregnancy({ photos: buildPhotos(61) }));

    expect(volumes.map(({ foals }) => foals.length)).toEqual([0, 1]);
  });

  it('has no foal page after a stillbirth', () => {
    expect(buildVolumes(buildFoaledPregnancy({ outcome: 'stillborn' }))[0].foals).toEqual([]);
  });
});

describe('buildAlbumHtml', () => {
  it('shows a name that is markup as text on the cover', () => {
    expect(buildHtml(buildPregnancy(), buildMare({ name: MARKUP_NAME }))).toContain(
      `>${ESCAPED_MARKUP_NAME}</h1>`,
    );
  });

  it('lets no typed field become markup', () => {
    const text = MARKUP_NAME;
    const pregnancy = buildFoaledPregnancy({
      sire: text,
      photos: [buildPhoto({ note: text })],
      foals: [buildFoal({ name: text, colour: text, markings: text, note: text })],
    });

    expect(buildHtml(pregnancy, buildMare({ name: text }))).not.toContain('<b>');
  });
});
