import * as Notifications from 'expo-notifications';

import { push } from './push';

jest.mock('@/config/settings', () => ({ pushProjectId: 'project' }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[a]' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const system = jest.mocked(Notifications);
const tapOn = (data: object) =>
  ({ notification: { request: { content: { data } } } }) as Notifications.NotificationResponse;
const answer = (granted: boolean) => ({ granted }) as Notifications.NotificationPermissionsStatus;

it('prompts only when asked to, and gives a token only once allowed', async () => {
  expect(await push.token({ channelName: 'News', ask: false })).toBeUndefined();
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  system.requestPermissionsAsync.mockResolvedValueOnce(answer(false));
  expect(await push.token({ channelName: 'News', ask: true })).toBeUndefined();

  system.requestPermissionsAsync.mockResolvedValueOnce(answer(true));
  expect(await push.token({ channelName: 'News', ask: true })).toBe('ExponentPushToken[a]');
});

it('opens the record of the launching tap and of later ones, and ignores other data', () => {
  const request = { opens: 'request', requestId: '7b0c1c1e-3f0a-4a57-9d55-0d6a6a1f0c11' };
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn(request));
  const open = jest.fn();

  push.onTap(open);
  const [listener] = system.addNotificationResponseReceivedListener.mock.calls[0]!;
  listener(tapOn({ opens: 'request', requestId: '../elsewhere' }));
  listener(tapOn({ opens: 'verification' }));

  expect(open.mock.calls).toEqual([[request], [{ opens: 'verification' }]]);
});
