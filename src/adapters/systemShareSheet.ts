import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/shareSheet';

export const systemShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  // expo-sharing accepts files only.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
