// Touch feedback. A phone without a vibrator rejects the call, which needs no handling.
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

export const playImpactHaptic = () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Medium));
export const playSelectionHaptic = () => ignoreRejection(selectionAsync());
export const playSuccessHaptic = () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success));
