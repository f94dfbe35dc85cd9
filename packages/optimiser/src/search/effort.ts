/** Steps between looks at the clock and reports of progress: about a tenth of a millisecond. */
const STEPS_PER_CHECK = 20_000;

/**
 * How much of the search is used up. It counts steps, each about the work of pricing one gap,
 * which follow running time closely yet are the same on every machine.
 */
export class Effort {
  private steps = 0;
  private nextCheck = 0;
  private timeShare = 0;
  private reportedPercent = 0;

  constructor(
    private readonly allowance: { steps: number; startedAt: number; budgetMs: number | undefined },
    private readonly onProgress?: (share: number) => void,
  ) {}

  spend(steps: number): void {
    this.steps += steps;
  }

  /** From 0; the search ends at 1. */
  get spent(): number {
    const { steps, startedAt, budgetMs } = this.allowance;
    const share = budgetMs === undefined ? this.steps / steps : this.timeShare;
    if (this.steps < this.nextCheck) return share;

    this.nextCheck = this.steps + STEPS_PER_CHECK;
    if (budgetMs !== undefined) this.timeShare = (performance.now() - startedAt) / budgetMs;
    const percent = Math.floor(share * 100);
    if (percent > this.reportedPercent && percent < 100) {
      this.reportedPercent = percent;
      this.onProgress?.(percent / 100);
    }
    return share;
  }
}
