import * as Notifications from 'expo-notifications';

import { pushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'token-1' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('register returns the native token', async () => {
  expect(await pushService.register()).toEqual({ platform: 'android', token: 'token-1' });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('getPermission maps %j to %s', async (nativePermission, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(nativePermission);

  expect(await pushService.getPermission()).toBe(expectedPermission);
});

test('onMessage delivers and clears the push that launched the app', () => {
  const data = { id: 'notification-1' };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();

  pushService.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({ data, isOpened: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
