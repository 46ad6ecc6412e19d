// Push on expo-notifications, with the platform's own token: FCM on Android, APNs on iOS.
import { isRunningInExpoGo } from 'expo';
import {
  ApplicationReleaseType,
  getIosApplicationReleaseTypeAsync,
  getIosPushNotificationServiceEnvironmentAsync,
} from 'expo-application';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_CHANNELS, pushDataSchema, SUMMARY_TAG, type PushData } from '../../domain/push';
import type { Presentation, PushAddress, PushGateway, RegisterOptions } from '../services/push';

const TICK_VIBRATION_MS = [0, 30];

async function createChannels(names: RegisterOptions['channelNames']): Promise<void> {
  await Promise.all([
    setNotificationChannelAsync(ANDROID_CHANNELS.alert, {
      name: names.alert,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    }),
    setNotificationChannelAsync(ANDROID_CHANNELS.tick, {
      name: names.tick,
      importance: AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: true,
      vibrationPattern: TICK_VIBRATION_MS,
    }),
    setNotificationChannelAsync(ANDROID_CHANNELS.silent, {
      name: names.silent,
      importance: AndroidImportance.LOW,
      sound: null,
      enableVibrate: false,
    }),
  ]);
}

async function isPermitted(mayAsk: boolean): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !mayAsk || !canAskAgain) return granted;
  return (await requestPermissionsAsync()).granted;
}

async function routeOfThisBuild(): Promise<PushAddress['route'] | null> {
  if (isRunningInExpoGo()) return null;
  if (Platform.OS === 'android') return 'fcm';
  if ((await getIosApplicationReleaseTypeAsync()) === ApplicationReleaseType.SIMULATOR) return null;
  // A build from the App Store carries no profile, so it names no environment.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return environment === 'development' ? 'apns_sandbox' : 'apns';
}

function dataOf(notification: Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

function presentBy(decide: (push: PushData) => Presentation): void {
  function presentationOf(notification: Notification): Presentation {
    // The app's own summary comes through here too, and is no new push.
    if (notification.request.content.data?.isLocal) return 'listed';
    const push = dataOf(notification);
    return push ? decide(push) : 'hidden';
  }
  setNotificationHandler({
    handleNotification(notification) {
      const presentation = presentationOf(notification);
      return Promise.resolve({
        shouldShowBanner: presentation === 'alert',
        shouldPlaySound: presentation === 'alert',
        shouldShowList: presentation !== 'hidden',
        shouldSetBadge: false,
      });
    },
  });
}

function hideAll(): void {
  presentBy(() => 'hidden');
}

export function createPushGateway(): PushGateway {
  let knownToken: string | undefined;
  hideAll();

  return {
    async register({ mayAsk, channelNames }) {
      // Android asks for permission only once a channel exists.
      if (Platform.OS === 'android') await createChannels(channelNames);
      const route = await routeOfThisBuild();
      if (route === null) return { status: 'unsupported' };
      if (!(await isPermitted(mayAsk))) return { status: 'denied' };
      knownToken = String((await getDevicePushTokenAsync()).data);
      return { status: 'granted', address: { route, token: knownToken } };
    },

    async unregister() {
      knownToken = undefined;
      await dismissAllNotificationsAsync();
      if (await routeOfThisBuild()) await unregisterForNotificationsAsync();
    },

    onAddressChange(listener) {
      if (isRunningInExpoGo()) return () => undefined;
      // Asking for the token also fires this event, so only a different one counts.
      const subscription = addPushTokenListener(({ data }) => {
        if (knownToken !== undefined && data !== knownToken) listener();
      });
      return () => subscription.remove();
    },

    onReceive(decide) {
      presentBy(decide);
      return hideAll;
    },

    onOpen(listener) {
      function report(response: NotificationResponse | null): void {
        const push = response && dataOf(response.notification);
        if (!push) return;
        clearLastNotificationResponse();
        listener(push);
      }
      report(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },

    async showSummary(text, latest) {
      await scheduleNotificationAsync({
        identifier: SUMMARY_TAG,
        content: {
          title: text,
          data: { ...latest, isLocal: true },
          sound: false,
          interruptionLevel: 'passive',
        },
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNELS.silent } : null,
      });
    },
  };
}
