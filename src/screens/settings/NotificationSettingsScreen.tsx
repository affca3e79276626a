import type { ReactNode } from 'react';

import { sendTestNotification, toggleAdvanceDay } from '@/actions/notificationSettings';
import { changeSettings } from '@/actions/settings';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ToggleRow } from '@/components/ToggleRow';
import { useServices } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';

import { NotificationBanner } from '../shared/NotificationBanner';
import { OffsetChips } from '../shared/OffsetChips';

const TOGGLED_SETTINGS = ['hasMonthlyNotes', 'hasMilkReminder'] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openAlarmSettings } = useServices().device;
  const runAction = useRunAction();
  const settings = useAppState((state) => state.settings);
  const hintKey = settings.advanceDays.length > 0 ? 'hint' : 'noneSelected';

  return (
    <Screen title={t('notifications.title')}>
      <NotificationBanner />
      <Card>
        <OffsetChips
          offsets={settings.advanceDays}
          hint={t(`notifications.offsets.${hintKey}`)}
          onToggle={(offset) => runAction((context) => toggleAdvanceDay(context, offset))}
        />
      </Card>
      <RowGroup>
        {TOGGLED_SETTINGS.map((key) => (
          <ToggleRow
            key={key}
            title={t(`notifications.settings.${key}.title`)}
            detail={t(`notifications.settings.${key}.detail`)}
            value={settings[key]}
            onChange={(value) => runAction((context) => changeSettings(context, { [key]: value }))}
          />
        ))}
      </RowGroup>
      <Card title={t('notifications.test.heading')}>
        <AppText color="textMuted">{t('notifications.test.explanation')}</AppText>
        <Button
          variant="soft"
          icon="bell-ring-outline"
          label={t('notifications.test.send')}
          onPress={() =>
            runAction(sendTestNotification, {
              successMessage: t('notifications.test.sent'),
              failureKey: 'notifications.failed',
            })
          }
        />
      </Card>
      {openAlarmSettings && (
        <Card title={t('notifications.alarms.title')}>
          <AppText color="textMuted">{t('notifications.alarms.explanation')}</AppText>
          <Button
            variant="soft"
            icon="alarm"
            label={t('common.openSettings')}
            onPress={() => runAction(openAlarmSettings, { failureKey: 'notifications.failed' })}
          />
        </Card>
      )}
    </Screen>
  );
}
