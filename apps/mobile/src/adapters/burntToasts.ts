import { toast } from 'burnt';

import type { Toasts } from '../services/Toasts';

// Android shows `title` and drops `message`.
export const burntToasts: Toasts = {
  showSuccess: (title) => void toast({ title, preset: 'done' }),
  showError: (title) => void toast({ title, preset: 'error' }),
};
