import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const haptics = {
  /** Ticking an item, or a swipe catching. */
  tick: (): void => void impactAsync(ImpactFeedbackStyle.Light),
  /** Finishing something. */
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
};
