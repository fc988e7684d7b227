import type { Clock } from '../services/Clock';

const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 20_000;

/** Runs a background task, and runs it again with exponential backoff each time that it rejects. */
export class RetryingTask {
  private controller = new AbortController();
  private retryTimerId: number | undefined;

  /** The `signal` of `runTask` aborts when the attempt fails or the task is stopped. */
  constructor(
    private readonly clock: Clock,
    private readonly runTask: (signal: AbortSignal) => Promise<void>,
    private readonly onError?: (error: unknown) => void,
  ) {}

  restart(): void {
    this.stop();
    this.startAttempt(INITIAL_DELAY_MS);
  }

  stop(): void {
    this.controller.abort();
    if (this.retryTimerId !== undefined) {
      this.clock.clearTimeout(this.retryTimerId);
    }
  }

  private startAttempt(retryDelayMs: number): void {
    const controller = new AbortController();
    const startTime = this.clock.getTime();
    this.controller = controller;
    this.runTask(controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) {
        return;
      }
      controller.abort();
      const wasStable = this.clock.getTime() - startTime > MAX_DELAY_MS;
      const delayMs = wasStable ? INITIAL_DELAY_MS : retryDelayMs;
      // The jitter spreads the devices that a server restart has disconnected together.
      this.retryTimerId = this.clock.setTimeout(
        () => this.startAttempt(Math.min(delayMs * 2, MAX_DELAY_MS)),
        (delayMs * (1 + Math.random())) / 2,
      );
      this.onError?.(error);
    });
  }
}
