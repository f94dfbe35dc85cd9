import { fixesApi, MAX_FIXES_PER_BATCH, type Fix } from '@drumbun/shared/contracts/fixes';
import { Pump } from './Pump';
import type { QueuePorts } from './Queue';
import { refusalTo } from './refusal';
import { Shelf } from './Shelf';

export const FIX_INTERVAL_MS = 10_000;
const BATCH_INTERVAL_MS = 30_000;

interface StoredFix {
  id: string;
  routeId: string;
  fix: Fix;
}

/** Either way round, since a phone's clock may be set back. */
const apart = (a: number, b: number) => Math.abs(a - b);

/** The van's unsent positions. The newest go first: where it is matters more than where it was. */
export class FixQueue {
  private waiting: StoredFix[] = [];
  private lastKeptAt = 0;
  private lastBatchAt = 0;
  private readonly pump = new Pump(() => this.sendWaiting());
  private readonly shelf: Shelf<StoredFix>;
  private readonly loaded: Promise<void>;

  constructor(
    private readonly ports: QueuePorts,
    userId: string,
  ) {
    this.shelf = new Shelf(ports.records, `fixes/${userId}/`);
    this.loaded = this.shelf.read().then((stored) => {
      this.waiting = stored.sort((a, b) => Date.parse(a.fix.at) - Date.parse(b.fix.at));
    });
    void this.wake();
  }

  async add(routeId: string, fixes: Fix[]) {
    await this.loaded;
    // iOS ignores the interval that it is asked for, and reports each second.
    const kept = fixes
      .filter(({ at }) => this.keeps(Date.parse(at)))
      .map((fix) => ({ id: fix.at, routeId, fix }));
    if (kept.length === 0) return;

    this.waiting.push(...kept);
    // On a full disk they are still sent from memory.
    await this.shelf.write(kept).catch(() => undefined);
    // Paced by the fixes themselves, since timers sleep while the app is in the background.
    if (apart(this.lastKeptAt, this.lastBatchAt) < BATCH_INTERVAL_MS) return;
    this.lastBatchAt = this.lastKeptAt;
    await this.wake();
  }

  wake() {
    return this.pump.wake();
  }

  stop() {
    this.pump.stop();
  }

  private keeps(at: number) {
    if (apart(at, this.lastKeptAt) < FIX_INTERVAL_MS * 0.8) return false;
    this.lastKeptAt = at;
    return true;
  }

  private async sendWaiting() {
    await this.loaded;
    for (let last = this.waiting.at(-1); last && !this.pump.stopped; last = this.waiting.at(-1)) {
      const { routeId } = last;
      const batch = this.waiting
        .filter((each) => each.routeId === routeId)
        .slice(-MAX_FIXES_PER_BATCH);
      const body = { routeId, fixes: batch.map(({ fix }) => fix) };
      // A refused batch is dropped too: there is nothing that a driver could do about it.
      await refusalTo(this.ports.api.call(fixesApi.record, { body }));

      const answered = new Set(batch);
      this.waiting = this.waiting.filter((each) => !answered.has(each));
      await this.shelf.remove(batch);
    }
  }
}
