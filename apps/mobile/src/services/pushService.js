import * as Notifications from 'expo-notifications';

// The server names this channel in every Android push.
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** @returns {'granted' | 'requestable' | 'blocked'} */
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

// Android shows no permission prompt until a channel exists. The call does nothing on iOS.
function createChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushService = {
  async getPermission() {
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  /** Returns this phone's FCM or APNs token. */
  async register() {
    await createChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, token: data };
  },

  /** Empties the notification tray and invalidates this phone's token. Android needs the network for the latter. */
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  /** Calls `listener({ data, isOpened })` for each push received or opened, including one that launched the app. */
  onMessage(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener({ data: response.notification.request.content.data, isOpened: true });
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener(({ request }) =>
        listener({ data: request.content.data, isOpened: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
