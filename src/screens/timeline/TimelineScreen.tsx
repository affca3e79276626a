import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { TabRoutes, TimelineView } from '@/navigation/routes';
import { getSelectedMare } from '@/selectors/mares';

import { CalendarView } from './CalendarView';
import { EventsView } from './EventsView';
import { RemindersView } from './RemindersView';
import { NoMareState } from '../shared/NoMareState';

const VIEWS: readonly TimelineView[] = ['events', 'calendar', 'reminders'];
const VIEW_COMPONENTS = { events: EventsView, calendar: CalendarView, reminders: RemindersView };

export function TimelineScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Timeline'>): ReactNode {
  const { t } = useTranslation();
  const mare = useAppState(getSelectedMare);
  const selectedView = route.params?.view ?? 'events';
  const SelectedView = VIEW_COMPONENTS[selectedView];

  if (!mare) {
    return (
      <Screen exit="none" title={t('common.tabs.Timeline')}>
        <NoMareState />
      </Screen>
    );
  }

  const viewSwitch = (
    <SegmentedControl
      options={VIEWS}
      getLabel={(view) => t(`calendar.views.${view}`)}
      value={selectedView}
      onChange={(view) => navigation.setParams({ view })}
    />
  );
  return <SelectedView mare={mare} viewSwitch={viewSwitch} />;
}
