export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface HapticsAdapter {
  playFeedback: (feedback: HapticFeedback) => void;
}
