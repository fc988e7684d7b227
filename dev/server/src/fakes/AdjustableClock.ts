/** The system's clock plus an offset. */
export class AdjustableClock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** The clock keeps running from `date`. */
  setTime(date: Date): void {
    this.offsetMs = date.getTime() - Date.now();
  }
}
