import { screen } from '@testing-library/react-native';

import { buildMare, buildReminder, toLocalTime, toTimestamp } from '../builders';
import { pickDate, pressButton, pressControl, pressTab } from '../interactions';
import { renderApp } from '../renderApp';

async function openReminderForm() {
  const app = await renderApp({ mares: [buildMare()], now: '2027-03-09T10:00' });
  await pressTab('Timeline');
  await pressTab('Reminders');
  await pressButton('Add reminder');
  return app;
}

describe('a reminder every 4 weeks', () => {
  async function saveFarrierReminder() {
    const app = await openReminderForm();
    await pressButton('Farrier');
    await pressButton(/^When · Time/);
    await app.answerTimePicker('07:00');
    await pressControl('radio', 'Every 4 weeks');
    await pressButton('Save');
    return app;
  }

  it('shows the next occurrence after it fires', async () => {
    const app = await saveFarrierReminder();

    await app.advanceClockTo('2027-03-10T07:00');

    expect(screen.getByRole('button', { name: /^Farrier, 7 Apr 2027, 07:00/ })).toBeOnTheScreen();
  });

  it('fires again while the app stays closed', async () => {
    const app = await saveFarrierReminder();

    screen.unmount();
    app.clock.advanceTo('2027-04-08T00:00');

    const delivered = app.notifier.getDelivered().filter(({ title }) => title === 'Bella: Farrier');
    expect(delivered.map(({ fireAt }) => toLocalTime(fireAt))).toEqual([
      '2027-03-10T07:00',
      '2027-04-07T07:00',
    ]);
  });

  it('stops when it is switched off', async () => {
    const app = await saveFarrierReminder();

    await pressControl('switch', 'Farrier');

    expect(app.notifier.listPendingTimes('Farrier')).toEqual([]);
  });

  it('can be deleted', async () => {
    const app = await saveFarrierReminder();
    await pressButton(/^Farrier/);

    await pressButton('Delete reminder');
    await app.answerDialog('Delete');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });
});

describe('the reminder form', () => {
  it('refuses an empty title', async () => {
    await openReminderForm();

    await pressButton('Save');

    expect(screen.getByText(/Give the reminder a title/)).toBeOnTheScreen();
  });

  it('refuses a one-off in the past', async () => {
    await openReminderForm();
    await pressButton('Vet');
    await pickDate('When · Date', '2027-03-09');

    await pressButton('Save');

    expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  it('lists the windows, events and reminders of all mares on the chosen day', async () => {
    const reminders = [buildReminder({ firstAt: toTimestamp('2027-03-01T07:00'), repeatWeeks: 4 })];
    const mares = [buildMare(), buildMare({ name: 'Luna', breedingDate: '2026-07-03', reminders })];
    await renderApp({ mares, tier: 'lifetime', now: '2027-03-09T10:00' });
    await pressTab('Timeline');
    await pressTab('Calendar');

    await pressButton('29 Mar 2027, Foaling window, Event, Reminder');

    expect(screen.getByText('Bella · day 320')).toBeOnTheScreen();
    expect(screen.getByText('Luna · 29 Mar 2027 · day 270')).toBeOnTheScreen();
    expect(screen.getByText('Luna · 07:00')).toBeOnTheScreen();
  });
});
