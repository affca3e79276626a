import { PhotoFormScreen } from '@/screens/photos/PhotoFormScreen';
import { PhotosScreen } from '@/screens/photos/PhotosScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { AlbumPreviewScreen } from '@/screens/sharing/AlbumPreviewScreen';
import { CardPreviewScreen } from '@/screens/sharing/CardPreviewScreen';
import { RecordPreviewScreen } from '@/screens/sharing/RecordPreviewScreen';
import { ShareScreen } from '@/screens/sharing/ShareScreen';

import { RISING_SCREEN_OPTIONS, Stack } from '../Stack';

export const sharingScreens = (
  <>
    <Stack.Screen name="Photos" component={PhotosScreen} />
    <Stack.Screen name="PhotoForm" component={PhotoFormScreen} options={RISING_SCREEN_OPTIONS} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="Share" component={ShareScreen} />
    <Stack.Screen name="CardPreview" component={CardPreviewScreen} />
    <Stack.Screen name="RecordPreview" component={RecordPreviewScreen} />
    <Stack.Screen name="AlbumPreview" component={AlbumPreviewScreen} />
  </>
);
