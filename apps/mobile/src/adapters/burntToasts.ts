import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toasts } from '../services/Toasts';

function showToast(title: string, preset: 'done' | 'error'): void {
  // Android shows `title` and drops `message`.
  toast({ title, preset });
  // Android announces its toasts itself.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  }
}

export const burntToasts: Toasts = {
  showSuccess: (title) => showToast(title, 'done'),
  showError: (title) => showToast(title, 'error'),
};
