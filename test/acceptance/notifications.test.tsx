import { screen } from '@testing-library/react-native';

import { buildMare, buildReminder } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import {
  pickDate,
  pressButton,
  pressControl,
  pressTab,
  runAndSettle,
  typeText,
} from '../interactions';
import { launchApp, renderApp } from '../renderApp';

describe('a later breeding date', () => {
  async function addLaterBreeding() {
    const app = await renderApp({ mares: [buildMare()], now: '2026-06-10T10:00' });
    await pressTab('Mare');
    await pressButton(/^Breeding dates/);
    await pressButton('Add a breeding');
    await pickDate('Breeding date', '2026-06-04');
    await pressButton('Save');
    return app;
  }

  it('recomputes the day count and the next event', async () => {
    await addLaterBreeding();

    await pressButton('Back');
    await pressTab('Today');

    expect(screen.getByTestId('day-count')).toHaveTextContent('7');
    expect(screen.getByTestId('next-event')).toHaveTextContent(/17 Jun – 19 Jun 2026/);
  });

  it('replaces the old notifications', async () => {
    const app = await addLaterBreeding();

    expect(app.notifier.listPendingTimes('month 5')).toEqual([
      '2026-10-24T09:00',
      '2026-10-30T09:00',
    ]);
  });
});

describe('notification settings', () => {
  it('schedules two notifications for offsets 1 and 7 on an EHV event', async () => {
    const app = await renderApp({
      mares: [buildMare()],
      tier: 'monthly',
      settings: { advanceDays: [] },
    });
    await pressButton(/^EHV vaccine, month 5/);

    await pressControl('checkbox', '1 day');
    await pressControl('checkbox', '7 days');

    expect(app.notifier.listPendingTimes('EHV')).toEqual(['2026-10-03T09:00', '2026-10-09T09:00']);
    expect(screen.getByText('At 09:00 on 3 Oct, 9 Oct')).toBeOnTheScreen();
  });

  async function openSettings() {
    const app = await renderApp({ mares: [buildMare()] });
    await pressTab('Mare');
    await pressButton('Notifications');
    return app;
  }

  it('adds an offset for all events on the free plan', async () => {
    const app = await openSettings();

    await pressControl('checkbox', '14 days');

    expect(app.notifier.listPendingTimes('EHV')).toHaveLength(9);
  });

  it('delivers the test notification', async () => {
    const app = await openSettings();

    await pressButton('Send a test notification');
    await app.advanceClockBy(5000);

    expect(app.notifier.getDelivered()).toMatchObject([{ title: 'Foalward test notification' }]);
  });

  it('switches the monthly notes off', async () => {
    const app = await openSettings();

    await pressControl('switch', 'Monthly notes');

    expect(app.notifier.listPendingTimes('in foal')).toEqual([]);
  });
});

describe('the notification permission', () => {
  const blockedSetup = {
    mares: [buildMare({ reminders: [buildReminder()] })],
    standIns: { notificationPermission: 'blocked' },
  };

  it('is requested after the first mare is saved', async () => {
    const app = await renderApp({ standIns: { notificationPermission: 'canAsk' } });
    await pressButton('Add your first mare');
    await typeText('Mare’s name', 'Bella');
    await pickDate('Breeding date', '2026-05-14');

    await pressButton('Save');
    await app.answerDialog('Continue');

    expect(await app.notifier.getPermission()).toBe('allowed');
  });

  it('when blocked, shows a banner that opens the phone settings', async () => {
    const app = await renderApp(blockedSetup);

    await pressButton(/^Notifications are off/);

    expect(app.device.calls.openSettingsCount).toBe(1);
  });

  it('when blocked, keeps the reminders listed', async () => {
    await renderApp(blockedSetup);

    await pressButton('Reminders');

    expect(screen.getByRole('button', { name: /^Farrier, 1 Sep 2026/ })).toBeOnTheScreen();
  });

  it('when granted in the phone settings, removes the banner', async () => {
    const app = await renderApp(blockedSetup);

    app.controls.setState({ notificationPermission: 'allowed' });
    await app.returnToForeground();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a tap on a notification', () => {
  const luna = buildMare({ name: 'Luna', breedingDate: '2026-08-01' });
  const setup = { mares: [buildMare(), luna], tier: 'lifetime' };

  it('opens the event of its mare', async () => {
    const app = await renderApp(setup);
    const { target } = app.notifier.getPending().find(({ title }) => title.startsWith('Luna: '));

    await runAndSettle(() => app.notifier.emitTap(target));

    expect(screen.getByText('14 Sep 2026 · day 45')).toBeOnTheScreen();
  });

  it('opens its mare from a cold start', async () => {
    const services = createFakeServices(setup);
    services.notifier.emitTap({ screen: 'window', mareId: luna.id });

    await launchApp(services);

    expect(screen.getByText('Counted from 1 Aug 2026')).toBeOnTheScreen();
  });

  it('keeps the unsaved input of an open form', async () => {
    const app = await renderApp(setup);
    await pressButton('Quick log');
    await typeText('Note', 'Pawing');

    await runAndSettle(() => app.notifier.emitTap({ screen: 'quickLog', mareId: luna.id }));
    await pressButton('Close');

    expect(screen.getByDisplayValue('Pawing')).toBeOnTheScreen();
  });

  it('says so when the mare was deleted', async () => {
    const app = await renderApp(setup);

    await runAndSettle(() => app.notifier.emitTap({ screen: 'window', mareId: 'deleted' }));

    expect(screen.getByText(/a mare who is no longer here/)).toBeOnTheScreen();
  });
});
