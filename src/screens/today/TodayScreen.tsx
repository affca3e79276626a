import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getSelectedMare } from '@/selectors/mares';

import { MareToday } from './MareToday';
import { NoMareState } from '../shared/NoMareState';
import { UnreadableDataBanner } from '../shared/UnreadableDataBanner';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const mare = useAppState(getSelectedMare);
  const hasUnreadableData = useAppState((state) => state.unreadableKeys.length > 0);
  if (mare) return <MareToday key={mare.id} mare={mare} />;

  return (
    <Screen exit="none" title={t('common.tabs.Today')}>
      {hasUnreadableData && <UnreadableDataBanner />}
      <NoMareState />
    </Screen>
  );
}
