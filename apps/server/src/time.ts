const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;
export const SECONDS_PER_DAY = MINUTES_PER_DAY * 60;

export function addMinutes(date: Date, minutes: number): Date {
  return new Date(date.getTime() + minutes * MS_PER_MINUTE);
}

export function addDays(date: Date, days: number): Date {
  return addMinutes(date, days * MINUTES_PER_DAY);
}
