import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getSelectedMare } from '@/selectors/mares';

import { EventsView } from './EventsView';
import { NoMareState } from '../shared/NoMareState';

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const mare = useAppState(getSelectedMare);
  if (mare) return <EventsView mare={mare} viewSwitch={null} />;
  return (
    <Screen exit="none" title={t('common.tabs.Timeline')}>
      <NoMareState />
    </Screen>
  );
}
