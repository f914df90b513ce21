import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  signalError: () => notificationAsync(NotificationFeedbackType.Error),
};
