import {
  addPageRule,
  CAPTURE_OPTIONS,
  expoDocumentRenderer,
} from '@/adapters/expoDocumentRenderer';
import type { DocumentRenderer } from '@/services/documentRenderer';
import { captureRef } from 'react-native-view-shot';

import { fetchBlob } from './browserFileStore';

/** Sizes `image` to cover its box, because the browser capture ignores `object-fit`. */
async function applyCoverSize(image: HTMLImageElement): Promise<void> {
  await image.decode();
  const { width, height } = image.getBoundingClientRect();
  const scale = Math.max(width / image.naturalWidth, height / image.naturalHeight);
  Object.assign(image.style, {
    width: `${image.naturalWidth * scale}px`,
    height: `${image.naturalHeight * scale}px`,
    left: `${(width - image.naturalWidth * scale) / 2}px`,
    top: `${(height - image.naturalHeight * scale) / 2}px`,
  });
}

export const browserDocumentRenderer: DocumentRenderer = {
  async captureImage(view) {
    // The browser capture mismeasures an element under a transform, so it gets a copy outside it.
    const element = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
    Object.assign(element.style, { position: 'absolute', top: 0, left: 0, zIndex: -1 });
    document.body.append(element);
    try {
      // An SVG is captured as a separate image, which cannot use the page's fonts.
      for (const text of element.querySelectorAll('text')) text.style.fontFamily = 'sans-serif';
      await Promise.allSettled([...element.querySelectorAll('img')].map(applyCoverSize));
      const dataUri = await captureRef(element, { ...CAPTURE_OPTIONS, result: 'data-uri' });
      return URL.createObjectURL(await fetchBlob(dataUri));
    } finally {
      element.remove();
    }
  },

  encodePhoto: expoDocumentRenderer.encodePhoto,

  // A page cannot write a PDF, so the file holds the HTML that a phone would print.
  renderPdf: async (html) =>
    URL.createObjectURL(new Blob([addPageRule(html)], { type: 'text/html' })),

  async printPdf(uri) {
    window.open(uri);
  },
};
