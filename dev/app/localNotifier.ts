import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '@/services/notifier';
import { showBanner } from './NoticeBanner';

const CHANNEL_ID = 'notices';
// expo-notifications cannot schedule notifications in a browser.
const supportsSystemNotifications = Platform.OS !== 'web';

async function enableSystemNotifications(): Promise<void> {
  // The handler runs only in the foreground, where the in-app banner replaces the system's.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Android 13 and later prompt for permission only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Notices',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

/** Shows an in-app banner and, on phones, a local notification. It has no push token. */
export const localNotifier: Notifier = {
  async register() {
    if (supportsSystemNotifications) await enableSystemNotifications();
    return null;
  },

  show(title, body) {
    showBanner({ title, body });
    if (!supportsSystemNotifications) return;
    const request = { content: { title, body }, trigger: { channelId: CHANNEL_ID } };
    Notifications.scheduleNotificationAsync(request).catch((error: unknown) =>
      console.warn(`scheduleNotificationAsync failed: ${String(error)}`),
    );
  },
};
