import type { ShareSheet } from '@/services/shareSheet';

import { browserDialogs } from './browserDialogs';
import { createElement } from './domElements';

export const browserShareSheet: ShareSheet = {
  async shareFile(uri) {
    const [href, encodedFileName = ''] = uri.split('#');
    createElement('a', { href, download: decodeURIComponent(encodedFileName) }).click();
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
