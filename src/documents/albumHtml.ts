import { joinDetails } from '@/i18n/text';
import type { Translate, Translator } from '@/i18n/translator';
import { getGestationFraction } from '@/models/gestation';
import type { StoredImage } from '@/models/photos';
import { LIGHT_COLORS as colors } from '@/theme/colors';

import type { AlbumContent, AlbumFoal, AlbumPhoto } from './albumContent';
import { buildEmblemSvg } from './drawings';
import { fitFontSize } from './fontFitting';
import { buildMarkup, type Markup } from './markup';
import { buildFactList, buildHtmlPage } from './page';

/** Base64 JPEG data by `StoredImage.fileName`. A file that could not be read is absent. */
export type EncodedImages = ReadonlyMap<string, string>;

// No block has the full page height, which differs between the two platforms' print engines.
const STYLES = buildMarkup`
  body { text-align: center; }
  .cover { background: ${colors.background}; border: 1px solid ${colors.window}; border-radius: 24px;
    padding: 28px 28px 22px; }
  .scene { border-radius: 320px 320px 14px 14px; overflow: hidden; }
  .cover-text { display: flex; flex-direction: column; justify-content: center; min-height: 330px; }
  .cover .overline { font-size: 13px; }
  .cover h1 { margin: 8px 0 12px; }
  .cover .muted { font-size: 17px; }
  .brand { color: ${colors.primary}; font-size: 16px; }
  .portrait { position: relative; display: block; width: 140px; height: 140px; margin: -50px auto 0;
    border: 6px solid ${colors.background}; border-radius: 50%; object-fit: cover; }
  .portrait + .cover-text { min-height: 240px; }
  .page { break-before: page; }
  figure { margin-bottom: 14px; padding: 18px 18px 14px; border-radius: 24px;
    background: ${colors.background}; }
  figure h2 { color: ${colors.primary}; font-size: 22px; }
  .photo { display: block; margin: 0 auto 6px; max-width: 100%; max-height: 325px; padding: 7px;
    background: ${colors.card}; border: 1px solid ${colors.border}; border-radius: 6px; }
  .missing { width: 470px; padding: 110px 40px; }
  .note { font-size: 13.5px; font-style: italic; white-space: pre-line; margin-top: 3px; }
  .progress { width: 150px; margin: 3px auto 5px; border-radius: 3px; background: ${colors.track}; }
  .progress div { height: 5px; min-width: 5px; border-radius: 3px; background: ${colors.primary}; }
  .upright .progress { margin-left: 0; }
  .upright { display: flex; align-items: center; justify-content: center; text-align: left; }
  .upright .photo { max-width: 60%; max-height: 420px; margin: 0 28px 0 0; }
  .upright figcaption { width: 32%; }
  .foal h1 { margin: 6px 0 18px; }
  .foal .photo { max-height: 420px; }
  .foal svg { width: 300px; height: 300px; margin: 0 auto 24px; }
  .foal h2 { color: ${colors.primary}; margin-top: 20px; }
  .foal .facts { justify-content: center; margin-top: 12px; padding: 12px; border-radius: 14px;
    background: ${colors.background}; }
  .foal .facts div { padding: 6px; }
`;

function buildImage(
  encodedImages: EncodedImages,
  image: StoredImage | undefined,
  className: string,
): Markup | undefined {
  const base64 = image && encodedImages.get(image.fileName);
  if (!base64) return undefined;
  return buildMarkup`<img class="${className}" alt="" src="data:image/jpeg;base64,${base64}">`;
}

function buildCover(t: Translate, content: AlbumContent, encodedImages: EncodedImages): Markup {
  return buildMarkup`<section class="cover unbroken">
    <div class="scene">${content.sceneSvg}</div>
    ${buildImage(encodedImages, content.portrait, 'portrait')}
    <div class="cover-text">
      <p class="overline">${content.overline}</p>
      <h1 style="font-size:${fitFontSize(content.title, 64, 12)}px">${content.title}</h1>
      ${content.subtitles.map((subtitle) => buildMarkup`<p class="muted">${subtitle}</p>`)}
    </div>
    <h2 class="brand">${t('common.appName')}</h2>
  </section>`;
}

function buildPhoto(t: Translate, image: StoredImage, encodedImages: EncodedImages): Markup {
  const placeholder = buildMarkup`<p class="photo missing muted">${t('photos.missing.title')}</p>`;
  return buildImage(encodedImages, image, 'photo') ?? placeholder;
}

function buildProgressBar(gestationDay: number): Markup {
  const percent = Math.round(100 * getGestationFraction(gestationDay));
  return buildMarkup`<div class="progress"><div style="width:${percent}%"></div></div>`;
}

function buildFigure(t: Translate, photo: AlbumPhoto, encodedImages: EncodedImages): Markup {
  const { image, title, details, gestationDay, note } = photo;
  return buildMarkup`<figure class="unbroken"><div class="${image.height > image.width && 'upright'}">
    ${buildPhoto(t, image, encodedImages)}
    <figcaption>
      <h2>${title}</h2>
      ${gestationDay !== undefined && buildProgressBar(gestationDay)}
      <p class="muted">${joinDetails(...details)}</p>
      ${note && buildMarkup`<p class="note">${note}</p>`}
    </figcaption>
  </div></figure>`;
}

function buildFoalPage(t: Translate, foal: AlbumFoal, encodedImages: EncodedImages): Markup {
  // A single time is the birth, which `facts` already gives.
  const firstHours =
    foal.firstHours.length > 1 &&
    buildMarkup`<div class="unbroken"><h2>${t('documents.album.firstHours')}</h2>${buildFactList(foal.firstHours)}</div>`;
  return buildMarkup`<section class="page foal">
    <p class="overline">${t('documents.card.welcome')}</p>
    <h1 style="font-size:${fitFontSize(foal.name, 44, 22)}px">${foal.name}</h1>
    ${foal.image ? buildPhoto(t, foal.image, encodedImages) : buildEmblemSvg('foal')}
    ${buildFactList(foal.facts)}${firstHours}
  </section>`;
}

export function buildAlbumHtml(
  { t, language }: Translator,
  content: AlbumContent,
  encodedImages: EncodedImages,
): string {
  const figures = content.photos.map((photo) => buildFigure(t, photo, encodedImages));
  const body = buildMarkup`
    ${buildCover(t, content, encodedImages)}
    ${figures.length > 0 && buildMarkup`<section class="page">${figures}</section>`}
    ${content.foals.map((foal) => buildFoalPage(t, foal, encodedImages))}`;
  return buildHtmlPage({
    language,
    title: joinDetails(content.title, content.overline),
    styles: STYLES,
    body,
  });
}
