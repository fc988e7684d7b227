import dayjs from 'dayjs';

/** Returns "1 March 2027". */
export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMMM YYYY');
}

/** Returns "1 Mar 2027". */
export function formatShortDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

/** Returns "Mon 1 Mar 2027, 20:15". */
export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format('ddd D MMM YYYY, HH:mm');
}
