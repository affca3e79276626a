import { buildMare, buildReminder, toTimestamp } from '../builders';
import { test } from '../preview';

test('reminders', async ({ preview }) => {
  await preview.open({ mares: [buildMare()] });
  await preview.press('calendar.views.reminders');
  await preview.capture('reminders-empty');
  await preview.press('calendar.views.calendar', 'tab');
  await preview.capture('calendar-locked');
  await preview.press('calendar.views.reminders', 'tab');
  await preview.press('reminders.add');
  await preview.press('common.save');
  await preview.capture('reminder-form');
  await preview.press('common.close');
  await preview.press('notifications.title');
  await preview.capture('notification-settings');
});

test('blocked notifications and the calendar', async ({ preview }) => {
  const { t } = preview;
  const firstAt = toTimestamp('2027-03-01T07:00');
  const reminders = [
    buildReminder({ title: t('reminders.presets.farrier'), firstAt, repeatWeeks: 4 }),
    buildReminder({
      title: t('reminders.presets.deworming'),
      firstAt,
      repeatWeeks: 8,
      isActive: false,
    }),
    buildReminder({ title: t('reminders.presets.vet'), firstAt }),
  ];
  await preview.open({
    mares: [buildMare({ reminders }), buildMare({ name: 'Jiskra', breedingDate: '2026-05-05' })],
    tier: 'lifetime',
    now: '2027-03-02T10:00',
    standIns: { notificationPermission: 'blocked' },
  });
  await preview.capture('today-notifications-blocked');
  await preview.pressText('Jiskra');
  await preview.pressText('Bella');
  await preview.press('calendar.views.reminders');
  await preview.capture('reminders');
  await preview.press('calendar.views.calendar', 'tab');
  await preview.pressText(preview.formatDate('2027-03-29'));
  await preview.capture('calendar');
});
