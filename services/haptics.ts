import * as Haptics from 'expo-haptics';

// A device without a motor rejects, and the action that the buzz went with has still happened.
const play = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  selection: () => play(Haptics.selectionAsync()),
  success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refusal: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
