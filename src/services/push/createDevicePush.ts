import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales';

import type { PushPermission, PushService } from './types';

/** The server names this channel in each FCM message. */
const ANDROID_CHANNEL_ID = 'default';

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows no permission prompt, and delivers nothing, until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications:channelName'),
    importance: AndroidImportance.HIGH,
  });
}

export function createDevicePush(): PushService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    getToken: async () => {
      try {
        await createAndroidChannel();
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return type === 'ios' || type === 'android' ? { platform: type, token: data } : null;
      } catch {
        // The device is offline, or has no Google Play services.
        return null;
      }
    },
    onOpen: (handler) => {
      const handleResponse = (response: Notifications.NotificationResponse | null) => {
        if (!response) return;
        // Otherwise the next subscriber, as after a sign-in, would receive the same tap.
        Notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
