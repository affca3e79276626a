import type { NavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from './routes';

export function usePendingPhoto(
  navigation: NavigationContainerRef<StackRoutes>,
  isEnabled: boolean,
): void {
  void [navigation, isEnabled];
}
