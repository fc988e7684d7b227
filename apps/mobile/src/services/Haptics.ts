export type HapticFeedback = 'light' | 'medium' | 'success';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
