import { Clock } from '@drumbun/api/common/clock';

/** A clock that keeps running from wherever it is set. */
export class MovableClock extends Clock {
  private offsetMs = 0;

  override now() {
    return new Date(Date.now() + this.offsetMs);
  }

  set(moment: Date | string | number) {
    this.offsetMs = new Date(moment).getTime() - Date.now();
  }

  advance(minutes: number) {
    this.offsetMs += minutes * 60_000;
  }
}
