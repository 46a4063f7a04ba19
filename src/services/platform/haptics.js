import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// A phone without a motor just stays still.
const tap = (type) => notificationAsync(type).catch(() => {});

export const haptics = {
  success: () => tap(NotificationFeedbackType.Success),
  warning: () => tap(NotificationFeedbackType.Warning),
};
