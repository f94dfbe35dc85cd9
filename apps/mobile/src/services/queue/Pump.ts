const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Runs some work whenever woken, one run at a time, and again with back-off while it fails. */
export class Pump {
  stopped = false;
  private running?: Promise<void>;
  private wokenMeanwhile = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly work: () => Promise<void>) {}

  /** Resolves when the work has been tried, whether or not it succeeded. */
  wake(): Promise<void> {
    this.wokenMeanwhile = true;
    return this.stopped ? Promise.resolve() : (this.running ??= this.run());
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async run() {
    while (this.wokenMeanwhile && !this.stopped) {
      this.wokenMeanwhile = false;
      clearTimeout(this.retry);
      await this.work().then(
        () => (this.failures = 0),
        () => this.retryLater(),
      );
    }
    this.running = undefined;
  }

  private retryLater() {
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    if (!this.stopped) this.retry = setTimeout(() => void this.wake(), delay);
  }
}
