/** The text of the counting target. */
export interface Prompt {
  status?: string;
  title?: string;
  instruction: string;
  actionLabel: string;
  /** The yarn color of the current stitch. */
  colorHex?: string;
  /** A long step, which is shown above the target. */
  longText?: string;
  /** What hands-free mode says, where that is not `instruction`. */
  spokenText?: string;
}
