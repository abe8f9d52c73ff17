import * as Notifications from 'expo-notifications';

import { createDevicePush } from './createDevicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j means %s', async (status, expectedPermission) => {
  mocks.getPermissionsAsync.mockResolvedValue(status);

  expect(await createDevicePush().getPermission()).toBe(expectedPermission);
});

test('a device that cannot obtain a token has none', async () => {
  mocks.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await createDevicePush().getToken()).toBeNull();
});

test('the tap that launched the app is delivered and cleared', () => {
  const data = { event: 'new_order' };
  mocks.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const handler = jest.fn();

  createDevicePush().onOpen(handler);

  expect(handler).toHaveBeenCalledWith(data);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});
