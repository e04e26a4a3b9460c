export const notificationsScreens = [];
export function NotificationListeners() {
  return null;
}
