import type { Topic } from '@drumbun/shared/contracts/endpoint';
import { FixQueue } from '../queue/FixQueue';
import { Queue, type QueuePorts, type QueueState } from '../queue/Queue';
import { CopyKeeper, type CopyState } from './CopyKeeper';

export type OfflineState = QueueState & CopyState;

interface Listener {
  onChange(change: Partial<OfflineState>): void;
  onSent(topics: Topic[]): void;
}

/** What the device keeps for one signed-in user: their queue, their fixes and their routes. */
export class OfflineWork {
  readonly queue: Queue;
  readonly fixes: FixQueue;
  readonly keeper: CopyKeeper;

  constructor(ports: QueuePorts, userId: string, { onChange, onSent }: Listener) {
    this.queue = new Queue(ports, userId, { onChange, onSent });
    this.fixes = new FixQueue(ports, userId);
    this.keeper = new CopyKeeper(ports, userId, this.queue, onChange);
  }

  stop() {
    for (const part of [this.queue, this.fixes, this.keeper]) part.stop();
  }
}
