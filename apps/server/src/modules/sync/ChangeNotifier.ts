import { EventEmitter } from 'node:events';

import { type Kysely, sql } from 'kysely';
import pg from 'pg';

import { CONNECTION_OPTIONS } from '../../database/openDatabase';
import type { Tables } from '../../database/Tables';
import type { ModuleContext } from '../../ServerModule';

const CHANNEL = 'user_changed';
const PUBLISH_DELAY_MS = 10;
const RECONNECT_DELAY_MS = 500;

/** Wakes the users' long polls on every instance. In a transaction, it takes effect at commit. */
export async function notifyUsers(system: Kysely<Tables>, userIds: string[]): Promise<void> {
  await sql`SELECT pg_notify(${CHANNEL}, user_id) FROM unnest(${userIds}::text[]) AS user_id`.execute(system);
}

/**
 * Connects pushes to waiting long polls through one LISTEN connection per instance.
 *
 * A notification is only a hint to query again: a lost one delays a record until the poll's timeout.
 */
export class ChangeNotifier {
  private readonly subscribers = new EventEmitter().setMaxListeners(0);
  private readonly pendingUserIds = new Set<string>();
  private client?: pg.Client;
  private publishTimer?: NodeJS.Timeout;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(private readonly context: ModuleContext) {}

  /** Listens, and reconnects whenever the connection ends. */
  async start(): Promise<void> {
    const { settings, logger } = this.context;
    const logError = (error: unknown): void => logger.warn(`LISTEN ${CHANNEL} failed: ${String(error)}`);
    const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: settings.databaseUrl });
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.subscribers.emit(payload));
    client.on('error', logError);
    client.once('end', () => {
      if (!this.isStopped) {
        this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
      }
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      // Notifications that were sent while disconnected are lost.
      this.wakeAllSubscribers();
    } catch (error) {
      logError(error);
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.wakeAllSubscribers();
    await this.publishPendingChanges();
    await this.client?.end();
  }

  /** Notifies after the push's commit, in batches: NOTIFY takes a global lock that would serialize all commits. */
  publishChange(userId: string): void {
    this.pendingUserIds.add(userId);
    this.publishTimer ??= setTimeout(() => void this.publishPendingChanges(), PUBLISH_DELAY_MS);
  }

  /** Subscribes synchronously. Resolves at the user's next change, at the timeout, on `signal` or at shutdown. */
  waitForChange(userId: string, timeoutMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const finishWaiting = (): void => {
        clearTimeout(timer);
        this.subscribers.off(userId, finishWaiting);
        resolve();
      };
      const timer = setTimeout(finishWaiting, this.isStopped ? 0 : timeoutMs);
      this.subscribers.on(userId, finishWaiting);
      signal.addEventListener('abort', finishWaiting);
    });
  }

  private wakeAllSubscribers(): void {
    this.subscribers.eventNames().forEach((userId) => this.subscribers.emit(userId));
  }

  private async publishPendingChanges(): Promise<void> {
    const userIds = [...this.pendingUserIds];
    this.pendingUserIds.clear();
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    try {
      await notifyUsers(this.context.database.system, userIds);
    } catch (error) {
      this.context.logger.warn(`NOTIFY ${CHANNEL} failed: ${String(error)}`);
    }
  }
}
