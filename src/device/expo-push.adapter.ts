import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushTopicSchema, type PhoneAlerts, type PushGateway } from './push.adapter';
import { underSystemDialog } from './system-dialog';

const onMessage: PushGateway['onMessage'] = (listener) => {
  function pass({ request }: Notifications.Notification, tapped: boolean): void {
    const topic = pushTopicSchema.safeParse(request.content.data).data;
    if (topic) listener({ topic, tapped });
  }
  function passTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    pass(notification, true);
  }

  const launchingTap = Notifications.getLastNotificationResponse();
  if (launchingTap) passTap(launchingTap);
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => pass(notification, false)),
    Notifications.addNotificationResponseReceivedListener(passTap),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export const expoAlerts: PhoneAlerts = {
  openGateway: (register) => ({ register, onMessage }),

  async pushToken(name) {
    // Android shows its permission dialog only once a channel exists.
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync('default', {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    const current = await Notifications.getPermissionsAsync();
    // Not by status: Android reports `denied` before it has ever asked.
    const { granted } =
      !current.granted && current.canAskAgain
        ? await underSystemDialog(() => Notifications.requestPermissionsAsync())
        : current;
    return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
  },

  async setIconBadge(count) {
    await Notifications.setBadgeCountAsync(count);
  },
};
