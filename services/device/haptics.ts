import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '@/types/services';

/** A device without a vibration motor may reject, and the result is on screen anyway. */
function playFeedback(type: NotificationFeedbackType): void {
  notificationAsync(type).catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyFailure: () => playFeedback(NotificationFeedbackType.Error),
};
