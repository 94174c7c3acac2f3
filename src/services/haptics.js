import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from 'expo-haptics';

function logFailure(error) {
  console.warn('Haptic feedback failed', error);
}

export const haptics = {
  playTap: () => impactAsync(ImpactFeedbackStyle.Light).catch(logFailure),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
};
