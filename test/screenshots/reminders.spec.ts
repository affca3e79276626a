import { buildMare, buildReminder, toTimestamp } from '../builders';
import { test } from '../preview';

test('reminders', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare()] });
  await preview.pressControl('calendar.views.reminders');
  await preview.captureScreen('reminders-empty');
  await preview.pressControl('calendar.views.calendar', 'tab');
  await preview.captureScreen('calendar-locked');
  await preview.pressControl('calendar.views.reminders', 'tab');
  await preview.pressControl('reminders.add');
  await preview.pressControl('common.save');
  await preview.captureScreen('reminder-form');
  await preview.pressControl('common.close');
  await preview.pressControl('notifications.title');
  await preview.captureScreen('notification-settings');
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
  await preview.openApp({
    mares: [buildMare({ reminders }), buildMare({ name: 'Jiskra', breedingDate: '2026-05-05' })],
    tier: 'lifetime',
    now: '2027-03-02T10:00',
    standIns: { notificationPermission: 'blocked' },
  });
  await preview.captureScreen('today-notifications-blocked');
  await preview.pressText('Jiskra');
  await preview.pressText('Bella');
  await preview.pressControl('calendar.views.reminders');
  await preview.captureScreen('reminders');
  await preview.pressControl('calendar.views.calendar', 'tab');
  await preview.pressText(preview.formatDate('2027-03-29'));
  await preview.captureScreen('calendar');
});
