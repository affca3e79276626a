import type { NavigationContainerRef } from '@react-navigation/native';

import type { NotificationTarget } from '@/models/notifications';

import type { StackRoutes } from './routes';

export function openNotificationTarget(
  navigation: NavigationContainerRef<StackRoutes>,
  target: NotificationTarget,
): void {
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
      return navigation.navigate('QuickLog', { mareId: target.mareId });
    case 'foaling':
      return navigation.navigate('Foaling', { mareId: target.mareId });
    case 'event':
      return navigation.navigate('Event', { mareId: target.mareId, eventId: target.eventId });
  }
}
