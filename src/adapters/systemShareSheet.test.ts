import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { systemShareSheet } from './systemShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('systemShareSheet', () => {
  it('shares a file with its MIME type', async () => {
    await systemShareSheet.shareFile('file:///cache/exports/Bella.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Bella.pdf', {
      mimeType: 'application/pdf',
    });
  });

  it('shares text as a message', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await systemShareSheet.shareText('Bella · Day 331');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'Bella · Day 331' });
  });
});
