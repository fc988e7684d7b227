import type { CrashReporter } from '@crochet/mobile/src/services/Monitoring';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];
  isReporting = false;

  startReporting = (): (() => void) => {
    this.isReporting = true;
    return () => {
      this.isReporting = false;
    };
  };

  reportError = (error: unknown): void => {
    if (this.isReporting) {
      this.errors.push(error);
    }
  };
}
