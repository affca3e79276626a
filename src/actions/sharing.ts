// Sharing changes no record, so it also works for an archived or read-only mare.
import { type AlbumContent, listAlbumImages } from '@/documents/albumContent';
import { buildAlbumHtml, type EncodedImages } from '@/documents/albumHtml';
import { buildFileName } from '@/documents/fileNames';
import type { RecordInput } from '@/documents/recordContent';
import { buildRecordHtml } from '@/documents/recordHtml';
import { buildWatchTeamStatus } from '@/documents/watchTeamStatus';
import { getTranslator, type Translator } from '@/i18n/translator';
import { MINUTE_MS } from '@/models/dates';
import { getCurrentPregnancy } from '@/models/mare';
import type { StoredImage } from '@/models/photos';
import type { ShareCard } from '@/selectors/keepsakes';
import type { CaptureTarget } from '@/services/documentRenderer';
import type { AppContext } from '@/storage/appContext';
import { getPhotoPath } from '@/storage/keys';
import { loadLog } from '@/storage/logStorage';
import { getStoredMare } from '@/storage/mareStorage';

import { getToday } from './dateGuards';
import { ActionError } from './errors';
import { assertPremium } from './guards';
import { applyTimeout } from './timeout';

/** Neither platform reports a web view that dies while it prints. */
const PDF_TIMEOUT_MS = 2 * MINUTE_MS;

export type PdfDestination = 'shareSheet' | 'printer';

/** Receives the fraction of the photos that are prepared. */
type ProgressListener = (fraction: number) => void;

/** Resolves with the URI of a new PDF. */
export type PdfFactory = (context: AppContext, onProgress: ProgressListener) => Promise<string>;

function getCurrentTranslator({ store }: AppContext): Translator {
  return getTranslator(store.getState().settings.language);
}

export async function shareWatchTeamStatus(context: AppContext, mareId: string): Promise<void> {
  assertPremium(context, 'watchTeam');
  const { clock, shareSheet } = context.services;
  const mare = getStoredMare(context, mareId);
  const entries = await loadLog(context, getCurrentPregnancy(mare).id).catch(() => {
    throw new ActionError(`Log of mare ${mareId} is unreadable`, 'sharing.errors.unreadableLog');
  });
  await shareSheet.shareText(
    buildWatchTeamStatus(getCurrentTranslator(context), mare, entries, clock.getNow()),
  );
}

/** Shares `view`, which shows `card`, as an image. */
export async function shareCardImage(
  context: AppContext,
  mareId: string,
  card: ShareCard,
  view: CaptureTarget,
): Promise<void> {
  if (card.kind === 'certificate') assertPremium(context, 'certificate');
  const { documentRenderer, fileStore, shareSheet } = context.services;
  const foalName = 'foal' in card ? card.foal.name : undefined;
  const name = foalName ?? getStoredMare(context, mareId).name;
  const title = getCurrentTranslator(context).t(`documents.titles.${card.kind}`);
  const uri = await fileStore.moveToExports(
    await documentRenderer.captureImage(view),
    buildFileName([name, title, getToday(context)], 'jpg'),
  );
  await shareSheet.shareFile(uri, 'image/jpeg');
}

async function createPdf(
  context: AppContext,
  html: string,
  nameParts: readonly string[],
): Promise<string> {
  const { clock, documentRenderer, fileStore } = context.services;
  return fileStore.moveToExports(
    await applyTimeout(clock, PDF_TIMEOUT_MS, documentRenderer.renderPdf(html)),
    buildFileName([...nameParts, getToday(context)], 'pdf'),
  );
}

export function sendPdf(
  { services }: AppContext,
  uri: string,
  destination: PdfDestination,
): Promise<void> {
  return destination === 'printer'
    ? services.documentRenderer.printPdf(uri)
    : services.shareSheet.shareFile(uri, 'application/pdf');
}

/** Resolves with the URI of the PDF. */
export async function createRecordPdf(context: AppContext, input: RecordInput): Promise<string> {
  assertPremium(context, 'pregnancyRecord');
  const translator = getCurrentTranslator(context);
  const nameParts = [input.mare.name, translator.t('documents.titles.pregnancyRecord')];
  return createPdf(context, buildRecordHtml(translator, input), nameParts);
}

/** Decodes one image at a time, to bound memory. An unreadable file is left out of the result. */
async function encodeImages(
  { services, store }: AppContext,
  images: readonly StoredImage[],
  onProgress: ProgressListener,
): Promise<EncodedImages> {
  const encodedImages = new Map<string, string>();
  for (const [index, { fileName }] of images.entries()) {
    const uri = services.fileStore.getUri(getPhotoPath(store.getState().generation, fileName));
    const base64 = await services.documentRenderer.encodePhoto(uri).catch(() => undefined);
    if (base64) encodedImages.set(fileName, base64);
    onProgress((index + 1) / images.length);
  }
  return encodedImages;
}

/** Resolves with the URI of the PDF. */
export async function createAlbumPdf(
  context: AppContext,
  content: AlbumContent,
  onProgress: ProgressListener,
): Promise<string> {
  assertPremium(context, 'album');
  const encodedImages = await encodeImages(context, listAlbumImages(content), onProgress);
  const html = buildAlbumHtml(getCurrentTranslator(context), content, encodedImages);
  return createPdf(context, html, [content.title, content.overline]);
}
