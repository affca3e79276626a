import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { setReminderActive } from '@/actions/reminders';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Toggle } from '@/components/Toggle';
import { useIsEditable } from '@/hooks/useAppState';
import { useNow } from '@/hooks/useNow';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Translator } from '@/i18n/translator';
import { formatRepeat, listReminderItems, type ReminderItem } from '@/selectors/reminders';

import type { TimelineViewProps } from './EventsView';
import { NotificationBanner } from '../shared/NotificationBanner';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';

function formatStatus(
  { t, formatDateTime }: Translator,
  { reminder, nextAt }: ReminderItem,
): string {
  if (nextAt !== undefined) return formatDateTime(nextAt);
  if (!reminder.isActive) return t('reminders.switchedOff');
  return t('reminders.passed', { time: formatDateTime(reminder.firstAt) });
}

export function RemindersView({ mare, viewSwitch }: TimelineViewProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isEditable = useIsEditable(mare);
  const items = listReminderItems(mare.reminders, useNow());

  function openForm(reminderId?: string): void {
    navigation.navigate('ReminderForm', { mareId: mare.id, reminderId });
  }

  function renderItem(item: ReminderItem): ReactNode {
    const { id, title, repeatWeeks, isActive } = item.reminder;
    const toggle = (
      <Toggle
        label={title}
        value={isActive}
        isDisabled={!isEditable}
        onChange={(value) => runAction((context) => setReminderActive(context, mare.id, id, value))}
      />
    );
    return (
      <ListRow
        key={id}
        icon={repeatWeeks ? 'repeat' : 'bell-outline'}
        tone={item.nextAt === undefined ? 'neutral' : 'primary'}
        title={title}
        detail={`${formatStatus(translator, item)}\n${formatRepeat(t, repeatWeeks)}`}
        accessory={toggle}
        onPress={isEditable ? () => openForm(id) : undefined}
      />
    );
  }

  const addAction = isEditable
    ? { label: t('reminders.add'), onPress: () => openForm() }
    : undefined;

  return (
    <Screen
      exit="none"
      title={t('common.tabs.Timeline')}
      subtitle={mare.name}
      headerAccessory={
        addAction &&
        items.length > 0 && <IconButton icon="plus" background="primarySoft" {...addAction} />
      }
    >
      {viewSwitch}
      {isEditable ? <NotificationBanner /> : <ReadOnlyNotice mare={mare} />}
      {items.length > 0 ? (
        <RowGroup>{items.map(renderItem)}</RowGroup>
      ) : (
        <EmptyState
          icon="bell-outline"
          title={t('reminders.emptyTitle')}
          message={t('reminders.emptyMessage')}
          action={addAction}
        />
      )}
      <RowGroup>
        <ListRow
          icon="bell-cog-outline"
          title={t('notifications.title')}
          detail={t('notifications.rowDetail')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
    </Screen>
  );
}
