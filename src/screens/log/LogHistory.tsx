import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SectionList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { LoadingState } from '@/components/LoadingState';
import { SCREEN_CONTENT_STYLE } from '@/components/ScreenFrame';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppState, useIsEditable } from '@/hooks/useAppState';
import { useLog } from '@/hooks/useLog';
import { useToday } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { countDaysBetween, type IsoDate } from '@/models/dates';
import { isPremium, listAccessibleLogEntries } from '@/models/entitlement';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getPregnancyDay, type Pregnancy } from '@/models/pregnancy';
import { groupEntriesByDay } from '@/selectors/logHistory';

import { CalciumTrendCard } from './CalciumTrendCard';
import { LogEntryCard } from './LogEntryCard';
import { LockedState } from '../shared/LockedState';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';
import { UnreadableDataBanner } from '../shared/UnreadableDataBanner';

interface LogHistoryProps {
  readonly mare: Mare;
  readonly pregnancy: Pregnancy;
}

export function LogHistory({ mare, pregnancy }: LogHistoryProps): ReactNode {
  const { t, formatDate, formatDayOffset } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const entitlement = useAppState((state) => state.entitlement);
  const canEdit = useIsEditable(mare) && pregnancy === getCurrentPregnancy(mare);
  const { entries, isUnreadable } = useLog(pregnancy.id);
  const days = useMemo(
    () => groupEntriesByDay(listAccessibleLogEntries(entitlement, entries ?? [])),
    [entitlement, entries],
  );
  const hasEntries = entries !== undefined && entries.length > 0;

  function openForm(entryId?: string): void {
    navigation.navigate('QuickLog', { mareId: mare.id, entryId });
  }

  function formatDayTitle(date: IsoDate): string {
    const dayOffset = countDaysBetween(today, date);
    const day = getPregnancyDay(pregnancy, date);
    return joinDetails(
      dayOffset >= -1 ? formatDayOffset(dayOffset) : formatDate(date),
      day !== undefined && t('gestation.dayNumber', { day }),
    );
  }

  function renderEmptyState(): ReactElement {
    if (isUnreadable) return <UnreadableDataBanner />;
    if (!entries) return <LoadingState message={t('common.loading')} />;
    return (
      <EmptyState
        icon="notebook-edit-outline"
        title={t('log.emptyTitle')}
        message={t('log.emptyMessage')}
        action={canEdit ? { label: t('log.addFirst'), onPress: () => openForm() } : undefined}
      />
    );
  }

  const header = (
    <Column gap="md">
      <ReadOnlyNotice mare={mare} />
      {hasEntries && isPremium(entitlement) && (
        <CalciumTrendCard key={entries.length} entries={entries} />
      )}
    </Column>
  );

  return (
    <SectionList
      sections={days}
      keyExtractor={(entry) => entry.id}
      renderSectionHeader={({ section }) => <SectionLabel title={formatDayTitle(section.date)} />}
      renderItem={({ item: entry }) => (
        <LogEntryCard entry={entry} onPress={canEdit ? () => openForm(entry.id) : undefined} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        hasEntries && !isPremium(entitlement) ? <LockedState feature="logHistory" /> : null
      }
      stickySectionHeadersEnabled={false}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}
