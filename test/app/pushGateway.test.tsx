// The real PushGateway, against a mock of expo-notifications.
import { isRunningInExpoGo } from 'expo';
import { getIosPushNotificationServiceEnvironmentAsync as apnsEnvironment } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from '../../src/device/pushGateway';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-application', () => ({
  ApplicationReleaseType: { SIMULATOR: 1 },
  getIosApplicationReleaseTypeAsync: jest.fn(),
  getIosPushNotificationServiceEnvironmentAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ASKING = {
  mayAsk: true,
  channelNames: { alert: 'Chats', tick: 'Bursts', silent: 'Updates' },
};
const PUSH = { userId: 'sara', conversationId: 'nadia' };
const library = jest.mocked(Notifications);

const behaviourFor = (content: object) =>
  library.setNotificationHandler.mock.lastCall[0].handleNotification({ request: { content } });

afterEach(() => jest.resetAllMocks());

it.each([
  ['development', 'apns_sandbox'],
  [null, 'apns'],
])(
  'registers by FCM on Android, and on iOS in the environment %s by %s',
  async (environment, ios) => {
    jest.mocked(apnsEnvironment).mockResolvedValue(environment);

    expect(await createPushGateway().register(ASKING)).toEqual({
      status: 'granted',
      address: { route: Platform.select({ ios, android: 'fcm' }), token: 'token' },
    });
  },
);

it('asks for no permission unless it may', async () => {
  expect(await createPushGateway().register({ ...ASKING, mayAsk: false })).toEqual({
    status: 'denied',
  });
});

it('leaves tokens alone in Expo Go, where the library would throw', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  const gateway = createPushGateway();

  gateway.onAddressChange(jest.fn());

  expect(library.addPushTokenListener).not.toHaveBeenCalled();
  expect(await gateway.register(ASKING)).toEqual({ status: 'unsupported' });
});

it('reports a token only when it has changed', async () => {
  const gateway = createPushGateway();
  const onChange = jest.fn();
  gateway.onAddressChange(onChange);
  await gateway.register(ASKING);

  for (const data of ['token', 'new-token'])
    library.addPushTokenListener.mock.lastCall[0]({ data });

  expect(onChange).toHaveBeenCalledTimes(1);
});

it('shows no push while nobody listens', async () => {
  createPushGateway();

  expect(await behaviourFor({ data: PUSH })).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
  });
});

it('lists its own summary quietly, and does not take it for a new push', async () => {
  const gateway = createPushGateway();
  gateway.onReceive(() => 'alert');

  await gateway.showSummary('4 new messages', PUSH);

  const { content } = library.scheduleNotificationAsync.mock.lastCall[0];
  expect(await behaviourFor(content)).toMatchObject({
    shouldShowList: true,
    shouldPlaySound: false,
  });
});

it('reports the tap that started the app, and then forgets it', () => {
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: PUSH } } },
  });
  const onOpen = jest.fn();

  createPushGateway().onOpen(onOpen);

  expect(onOpen).toHaveBeenCalledWith(PUSH);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
