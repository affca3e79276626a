import { type NavigationContainerRef, StackActions } from '@react-navigation/native';

import type { NotificationTarget } from '@/models/notifications';

import type { StackRoutes } from './routes';

export function openNotificationTarget(
  navigation: NavigationContainerRef<StackRoutes>,
  target: NotificationTarget,
): void {
  // `navigate` would reuse an open form of the same route and discard its unsaved input.
  function pushScreen<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  switch (target.screen) {
    case 'today':
      return navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    case 'reminders':
      return navigation.navigate(
        'Tabs',
        { screen: 'Timeline', params: { view: 'reminders' } },
        { pop: true },
      );
    case 'mares':
      return navigation.navigate('MareSwitcher');
    case 'window':
      return navigation.navigate('FoalingWindow', { mareId: target.mareId });
    case 'quickLog':
      return pushScreen('QuickLog', { mareId: target.mareId });
    case 'foaling':
      return navigation.navigate('Foaling', { mareId: target.mareId });
    case 'event':
      return pushScreen('Event', { mareId: target.mareId, eventId: target.eventId });
  }
}
