import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export { NotificationListeners } from './components/NotificationListeners';
export { usePushPermissionPrompt } from './push';

export const notificationsScreens = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'NotificationSettings', component: NotificationSettingsScreen, path: 'settings/notifications' },
];
