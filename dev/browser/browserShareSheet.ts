import type { ShareSheet } from '@/services/shareSheet';

import { browserDialogs } from './browserDialogs';
import { createElement } from './domElements';

export const browserShareSheet: ShareSheet = {
  async shareFile(uri) {
    const [href = '', encodedFileName = ''] = uri.split('#');
    const fileName = decodeURIComponent(encodedFileName);
    // browserDocumentRenderer produces printable HTML instead of a PDF.
    const download = fileName.replace(/\.pdf$/, '.html');
    createElement('a', { href, download }).click();
  },

  async shareText(text) {
    await browserDialogs.showDialog({
      title: 'Share sheet',
      message: text,
      cancelLabel: 'Close',
      buttons: [],
    });
  },
};
