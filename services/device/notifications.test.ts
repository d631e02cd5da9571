import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const nativeModule = jest.mocked(ExpoNotifications);
const MESSAGE = { title: 'New order', body: 'Silk blouse', data: { orderId: 'order-1' } };
const RESPONSE = { notification: { request: { content: MESSAGE } } };

test.each([true, false])('returns granted=%s from the system prompt', async (granted) => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createNotifications().requestPermission()).toBe(granted);
});

test('presents a message at once when permitted', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: true });

  await createNotifications().present(MESSAGE);

  expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: MESSAGE,
    trigger: { channelId: 'messages' },
  });
});

test('presents nothing when permission is denied', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false });

  await createNotifications().present(MESSAGE);

  expect(nativeModule.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reports and clears the tap that launched the app', () => {
  nativeModule.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ orderId: 'order-1' }]]);
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

  expect(listener.mock.calls).toEqual([[{ orderId: 'order-1' }]]);
});
