import type { Position } from '@crochet/contracts';

import type { Clock } from '../../services/Clock';
import type { RecordStore } from '../../storage/RecordStore';
import { isSamePosition } from '../tracker/position/cursor';

/** Between taps, a session is saved this often, which bounds the time that a crash can lose. */
export const SAVE_INTERVAL_MS = 30_000;

export interface WorkSessionDependencies {
  projectId: string;
  recordStore: RecordStore;
  clock: Clock;
  createId: () => string;
}

interface OpenSession {
  id: string;
  startedAt: string;
  durationMs: number;
  /** The time up to which `durationMs` is counted. */
  accruedUntil: number;
  firstPosition: Position;
  lastPosition: Position;
}

/** Writes the work sessions of one project on this device. */
export class WorkSessionRecorder {
  private session: OpenSession | null = null;

  constructor(private readonly dependencies: WorkSessionDependencies) {}

  startSession(position: Position): void {
    const time = this.dependencies.clock.getTime();
    this.session = {
      id: this.dependencies.createId(),
      startedAt: new Date(time).toISOString(),
      durationMs: 0,
      accruedUntil: time,
      firstPosition: position,
      lastPosition: position,
    };
  }

  /**
   * A move from anywhere but the last position starts a new session. The history thereby keeps a position that another
   * device has overwritten, and the last position in each section copy.
   */
  recordMove(origin: Position, destination: Position): void {
    if (!this.session || !isSamePosition(this.session.lastPosition, origin)) {
      this.endSession();
      this.startSession(origin);
    }
    this.saveSession(destination);
  }

  endSession(): void {
    this.saveSession();
    this.session = null;
  }

  saveSession(newPosition?: Position): void {
    const { session } = this;
    if (!session) {
      return;
    }
    const { projectId, recordStore, clock } = this.dependencies;
    const time = clock.getTime();
    // The bounds exclude a change of the device's clock.
    session.durationMs += Math.min(Math.max(0, time - session.accruedUntil), 2 * SAVE_INTERVAL_MS);
    session.accruedUntil = time;
    session.lastPosition = newPosition ?? session.lastPosition;

    const { id, startedAt, firstPosition, lastPosition } = session;
    const durationSec = Math.floor(session.durationMs / 1_000);
    if (durationSec > 0 || newPosition) {
      recordStore.saveRecord('workSession', id, { projectId, startedAt, durationSec, firstPosition, lastPosition });
    }
  }
}
