import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/models/dates';

import { buildMare } from '../builders';
import { pressButton, runAndSettle, typeText } from '../interactions';
import { renderApp } from '../renderApp';

async function openFoalingMode({ vetPhone = '+420 601 234 567', ...setup } = {}) {
  const mare = buildMare({ vetPhone: vetPhone || undefined });
  const app = await renderApp({ mares: [mare], now: '2027-04-16T02:47:00.400', ...setup });
  await pressButton('Foaling mode');
  return app;
}

async function startStageTwo(setup = {}) {
  const app = await openFoalingMode(setup);
  await pressButton('Waters broke: start timer');
  return app;
}

afterEach(() => jest.clearAllMocks());

describe('the stage-two timer', () => {
  const offlineSetup = { standIns: { billing: 'unavailable', notificationPermission: 'blocked' } };

  it('has no vet prompt at 19:59', async () => {
    const app = await startStageTwo(offlineSetup);

    await app.advanceClockBy(20 * MINUTE_MS - SECOND_MS);

    expect(screen.getByTestId('stage-two-timer')).toHaveTextContent('19:59');
    expect(screen.queryByTestId('vet-call-prompt')).toBeNull();
  });

  it('prompts a vet call at 20:00, offline and without notifications', async () => {
    const app = await startStageTwo(offlineSetup);

    await app.advanceClockBy(20 * MINUTE_MS);

    expect(screen.getByTestId('vet-call-prompt')).toHaveTextContent(/Call your vet now/);
  });

  it('vibrates and announces the prompt', async () => {
    const app = await startStageTwo();

    await app.advanceClockBy(20 * MINUTE_MS);

    expect(app.device.calls.haptics).toEqual(['tap', 'warning']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Call your vet now'),
    );
  });

  it('renders only itself on a tick', async () => {
    const app = await startStageTwo();
    const buttonProps = screen.getByTestId('foal-born-button').props;

    await app.advanceClockBy(SECOND_MS);

    expect(screen.getByTestId('stage-two-timer')).toHaveTextContent('00:01');
    expect(screen.getByTestId('foal-born-button').props).toBe(buttonProps);
  });

  it('is not reset by Red bag at minute 6 after White sac', async () => {
    const app = await openFoalingMode();
    await pressButton(/^White sac/);
    await app.advanceClockBy(6 * MINUTE_MS);

    await pressButton('Red bag');

    expect(screen.getByTestId('vet-call-prompt')).toHaveTextContent(/Call your vet now.*oxygen/);
    expect(screen.getByTestId('stage-two-timer')).toHaveTextContent('06:00');
  });

  it('returns with its red bag after a restart', async () => {
    const app = await openFoalingMode();
    await pressButton(/^Red bag/);

    await app.restart('2027-04-16T02:52:00.400');

    expect(screen.getByTestId('stage-two-timer')).toHaveTextContent('05:00');
    expect(screen.getByTestId('vet-call-prompt')).toBeOnTheScreen();
  });

  it('counts from a corrected start', async () => {
    const app = await startStageTwo();
    await pressButton('Started 02:47, Edit');
    await pressButton(/^Waters broke · Time/);
    await app.answerTimePicker('02:40');

    await pressButton('Save');

    expect(screen.getByTestId('stage-two-timer')).toHaveTextContent('07:00');
  });

  it('keeps running in the strip after the hardware back button', async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const app = await startStageTwo();

    await runAndSettle(listenerSpy.mock.calls.at(-1)[1]);
    await app.advanceClockBy(3 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Bella · Stage two' })).toHaveTextContent(/03:00/);
  });

  it('runs and notifies while storage writes fail', async () => {
    const app = await openFoalingMode();
    app.disk.failWrites();

    await pressButton('Waters broke: start timer');
    await app.advanceClockBy(MINUTE_MS);

    expect(screen.getByTestId('stage-two-timer')).toHaveTextContent('01:00');
    expect(app.notifier.listPendingTimers()).toHaveLength(2);
  });

  it('is cancelled by a false alarm', async () => {
    const app = await startStageTwo();

    await pressButton('False alarm');
    await app.answerDialog('Stop the timer');

    expect(app.notifier.listPendingTimers()).toEqual([]);
  });
});

describe('Foaling mode', () => {
  it('keeps the screen awake only while it is open', async () => {
    const app = await openFoalingMode();
    const countWhileOpen = app.device.calls.wakeLockCount;

    await pressButton('Minimise');

    expect([countWhileOpen, app.device.calls.wakeLockCount]).toEqual([1, 0]);
  });

  it('says when notifications are off', async () => {
    await openFoalingMode({ standIns: { notificationPermission: 'blocked' } });

    expect(screen.getByText(/Timers alert you only on this screen/)).toBeOnTheScreen();
  });
});

describe('Call vet', () => {
  it.each([
    ['+420 601 234 567', '+420601234567'],
    ['(555) 010-0199', '5550100199'],
  ])('dials %s', async (vetPhone, expectedNumber) => {
    const app = await startStageTwo({ vetPhone });

    await pressButton(`Call vet, ${vetPhone}`);

    expect(app.device.calls.dialledNumbers).toEqual([expectedNumber]);
  });

  it('keeps a selectable number on screen when the device cannot call', async () => {
    await openFoalingMode({ standIns: { phoneCalls: 'fail' } });

    await pressButton(/^Call vet/);

    expect(screen.getAllByText('+420 601 234 567').some((text) => text.props.selectable)).toBe(
      true,
    );
  });

  it('saves and dials a number that is typed on the spot', async () => {
    const app = await openFoalingMode({ vetPhone: '' });

    await pressButton('Call vet');
    await typeText('Vet’s phone number', '601 234 567');
    await pressButton('Save and call');

    expect(app.device.calls.dialledNumbers).toEqual(['601234567']);
    expect(screen.getByRole('button', { name: 'Call vet, 601 234 567' })).toBeOnTheScreen();
  });
});
