import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { DocumentRenderer } from '@/services/documentRenderer';

import { hasErrorCode } from './errorCodes';
import { encodeJpeg } from './imageEncoding';

const A4_SIZE_PT = { width: 595, height: 842 };
const MARGIN_PT = 40;
const IOS_MARGINS = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
const INLINE_PHOTO_LONG_EDGE_PX = 1000;

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const CAPTURE_OPTIONS = { format: 'jpg', quality: 0.95 } as const;

/** Sets the paper and the margins in CSS, which is where Chromium reads them. */
export function addPageRule(html: string): string {
  return html.replace('</head>', `<style>@page{size:A4;margin:${MARGIN_PT}pt}</style></head>`);
}

export const expoDocumentRenderer: DocumentRenderer = {
  async captureImage(view) {
    // iOS returns a bare path and Android a URI.
    const location = await captureRef(view, CAPTURE_OPTIONS);
    return location.startsWith('file://') ? location : `file://${location}`;
  },

  async encodePhoto(uri) {
    const { base64 } = await encodeJpeg(uri, INLINE_PHOTO_LONG_EDGE_PX, { base64: true });
    if (!base64) throw new Error(`Encoding of ${uri} returned no base64 data`);
    return base64;
  },

  async renderPdf(html) {
    // `margins` is iOS only. Without `textZoom`, Android applies the system's text size.
    const platformOptions =
      Platform.OS === 'ios'
        ? { html, margins: IOS_MARGINS }
        : { html: addPageRule(html), textZoom: 100 };
    return (await printToFileAsync({ ...A4_SIZE_PT, ...platformOptions })).uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!hasErrorCode(error, PRINT_CANCELLED_CODE)) throw error;
    }
  },
};
