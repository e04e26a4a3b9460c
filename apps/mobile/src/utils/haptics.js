import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playPressHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}
