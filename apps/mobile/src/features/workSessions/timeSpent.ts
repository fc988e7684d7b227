import type { TypedRecord } from '@crochet/contracts';

export function getTimeSpentSec(sessions: readonly TypedRecord<'workSession'>[]): number {
  return sessions.reduce((total, { data }) => total + data.durationSec, 0);
}

/** Returns "42 min" or "26 h 5 min", or `null` below one minute. */
export function formatDuration(durationSec: number): string | null {
  const hours = Math.floor(durationSec / 3_600);
  const minutes = Math.floor(durationSec / 60) % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ') || null;
}
