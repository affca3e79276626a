import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from './expoNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(async () => []),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const target = { screen: 'foaling', mareId: 'mare-1' };
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

afterEach(() => jest.clearAllMocks());

describe('expoNotifier', () => {
  it('shows a banner with sound in the foreground', async () => {
    createExpoNotifier();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it.each([
    ['foaling', 'timeSensitive'],
    ['reminders', 'active'],
  ])('schedules a date trigger on channel %s as %s', async (channel, interruptionLevel) => {
    await createExpoNotifier().schedule('id-1', 5000, 'Title', 'Body', { channel, target });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id-1',
      content: { title: 'Title', body: 'Body', data: target, sound: true, interruptionLevel },
      trigger: { type: 'date', date: 5000, channelId: channel },
    });
  });

  it('creates the channels on Android only, the foaling one with high importance', async () => {
    await createExpoNotifier().configureChannels({ reminders: 'Reminders', foaling: 'Foaling' });

    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    const androidCalls = [
      ['reminders', { name: 'Reminders', importance: DEFAULT }],
      ['foaling', { name: 'Foaling', importance: HIGH }],
    ];
    expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
      Platform.select({ android: androidCalls, ios: [] }),
    );
  });

  it.each([
    [{ granted: true }, 'allowed'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'canAsk'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps permission %j to %s', async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(status);

    expect(await createExpoNotifier().getPermission()).toBe(expectedPermission);
  });

  it('reports a muted Android channel as blocked', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Notifications.getNotificationChannelsAsync.mockResolvedValueOnce([
      { importance: Notifications.AndroidImportance.NONE },
    ]);

    expect(await createExpoNotifier().getPermission()).toBe(
      Platform.select({ android: 'blocked', ios: 'allowed' }),
    );
  });

  it('lists the identifiers of scheduled requests', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'id-1' }]);

    expect(await createExpoNotifier().getPendingIds()).toEqual(['id-1']);
  });

  it('delivers and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(target));
    const listener = jest.fn();

    createExpoNotifier().addTapListener(listener);

    expect(listener).toHaveBeenCalledWith(target);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a tap without a valid target', () => {
    const listener = jest.fn();
    createExpoNotifier().addTapListener(listener);

    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(buildResponse({ screen: 'unknown' }));

    expect(listener).not.toHaveBeenCalled();
  });
});
