import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, HapticsAdapter } from '../haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createExpoHapticsAdapter(): HapticsAdapter {
  return {
    // Feedback only accompanies a visible change, so a device without haptics is not an error.
    playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback]().catch(() => undefined),
  };
}
