import type { Contract, Topic } from '@drumbun/shared/contracts/endpoint';
import { AppError } from '@drumbun/shared/errors/app-error';
import pLimit from 'p-limit';
import type { ApiClient, ApiRequest } from '../api/ApiClient';
import type { DeviceServices } from '../device';
import { QUEUED_CALLS, type NewItem, type QueuedItem } from './kinds';
import { Pump } from './Pump';
import { refusalTo, type Refusal } from './refusal';
import { Shelf } from './Shelf';

const UNDO_MS = 5000;

export type QueuePorts = Pick<DeviceServices, 'records' | 'files'> & { api: ApiClient };

export interface QueueState {
  items: readonly QueuedItem[];
  /** The latest tap, while it can still be taken back. */
  undoable: { tapId: string; label: string } | null;
}

interface Listener {
  onChange(state: QueueState): void;
  /** After a run of sending, with all that it changed on the server. */
  onSent(topics: Topic[]): void;
}

/** One user's unsent work: on disk before it shows, sent in order, dropped only when answered. */
export class Queue {
  state: QueueState = { items: [], undoable: null };
  readonly loaded: Promise<void>;
  /** Runs a task while no item is on its way to the server. */
  readonly betweenSends = pLimit(1);

  private readonly inTapOrder = pLimit(1);
  private readonly pump = new Pump(() => this.sendWaiting());
  private readonly shelf: Shelf<QueuedItem>;
  private undoTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly ports: QueuePorts,
    userId: string,
    private readonly listener: Listener,
  ) {
    this.shelf = new Shelf(ports.records, `queue/${userId}/`);
    this.loaded = this.shelf.read().then((stored) => {
      const known = stored.filter(({ kind }) => kind in QUEUED_CALLS);
      this.update({ items: known.sort((a, b) => a.position - b.position) });
    });
    void this.pump.wake();
  }

  /** With an `undoLabel` the tap is held back for a few seconds, in which `undo` removes it. */
  add(tapId: string, newItems: NewItem[], undoLabel?: string): Promise<void> {
    const at = new Date().toISOString();
    return this.inTapOrder(async () => {
      await this.loaded;
      const next = (this.state.items.at(-1)?.position ?? 0) + 1;
      const items = newItems.map(({ file, ...call }, index): QueuedItem => ({
        ...call,
        ...{ id: `${tapId}/${index}`, tapId, position: next + index, at },
        fileName: file?.name,
        state: 'waiting',
      }));
      try {
        for (const { file } of newItems)
          if (file) await this.ports.files.write(file.name, file.content);
        await this.shelf.write(items);
      } catch {
        // Half a tap must not come back after a restart, beside the one that the driver repeats.
        await this.discard(items).catch(() => undefined);
        throw new AppError('STORAGE_FULL');
      }

      clearTimeout(this.undoTimer);
      if (undoLabel) this.undoTimer = setTimeout(() => void this.flush(), UNDO_MS);
      this.update({
        items: this.state.items.concat(items),
        undoable: undoLabel ? { tapId, label: undoLabel } : null,
      });
      void this.pump.wake();
    });
  }

  undo(): Promise<void> {
    return this.inTapOrder(async () => {
      const { items, undoable } = this.state;
      await this.discard(items.filter(({ tapId }) => tapId === undoable?.tapId));
      this.endHold();
    });
  }

  /** Drops items that will never be sent, with their files. */
  async discard(items: readonly QueuedItem[]) {
    await this.forget(items);
    await this.ports.files.remove(items.flatMap(({ fileName }) => fileName ?? []));
  }

  async forget(items: readonly QueuedItem[]) {
    if (items.length === 0) return;
    await this.shelf.remove(items);
    const gone = new Set(items.map(({ id }) => id));
    this.update({ items: this.state.items.filter(({ id }) => !gone.has(id)) });
  }

  /** Tries now, without waiting out the back-off. */
  wake() {
    return this.pump.wake();
  }

  /** Tries now, giving up the chance to undo. */
  async flush() {
    await this.inTapOrder(() => this.endHold());
    await this.wake();
  }

  stop() {
    clearTimeout(this.undoTimer);
    this.pump.stop();
  }

  private endHold() {
    clearTimeout(this.undoTimer);
    this.update({ undoable: null });
  }

  private async sendWaiting() {
    await this.loaded;
    const changed = new Set<Topic>();
    try {
      for (let item = this.nextToSend(); item; item = this.nextToSend()) {
        const rejection = await this.betweenSends((waiting) => this.send(waiting), item);
        await this.replace({ ...item, state: rejection ? 'rejected' : 'sent', rejection });
        for (const topic of QUEUED_CALLS[item.kind].changes) changed.add(topic);
      }
    } finally {
      if (changed.size > 0 && !this.pump.stopped) this.listener.onSent([...changed]);
    }
  }

  private nextToSend() {
    const item = this.state.items.find(({ state }) => state === 'waiting');
    return item?.tapId === this.state.undoable?.tapId ? undefined : item;
  }

  private async send({ kind, request, fileName }: QueuedItem): Promise<Refusal | undefined> {
    const file = fileName ? await this.ports.files.open(fileName) : undefined;
    // Someone else may have signed in by now.
    if (this.pump.stopped) throw new AppError('UNAUTHENTICATED');
    if (file === null) return { code: 'PHOTO_MISSING', details: {} };
    const filled = { ...request, file: file?.upload } as ApiRequest<Contract>;
    return refusalTo(this.ports.api.call<Contract>(QUEUED_CALLS[kind], filled));
  }

  private async replace(item: QueuedItem) {
    this.update({ items: this.state.items.map((each) => (each.id === item.id ? item : each)) });
    // A full disk must not stop the sending that frees it. At worst the item is sent once more.
    await this.shelf.write([item]).catch(() => undefined);
  }

  private update(change: Partial<QueueState>) {
    this.state = { ...this.state, ...change };
    if (!this.pump.stopped) this.listener.onChange(this.state);
  }
}
