/** A toast holds one short line. Longer messages belong on the screen. */
export interface Toasts {
  showSuccess: (title: string) => void;
  showError: (title: string) => void;
}
