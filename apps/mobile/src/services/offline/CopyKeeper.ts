import { AppError } from '@drumbun/shared/errors/app-error';
import pLimit from 'p-limit';
import { photoFileName, readPhoto } from '../photos';
import { Pump } from '../queue/Pump';
import type { Queue, QueuePorts } from '../queue/Queue';
import { refusalTo, type Refusal } from '../queue/refusal';
import { fetchCopy, photoIdsIn, type Copy, type SeenStop } from './copy';

export interface CopyState {
  copy: Copy | null;
  /** Why the last refresh failed. */
  failure: Refusal | null;
}

/** Keeps one user's copy of their routes, and its photos, fresh and on the device. */
export class CopyKeeper {
  state: CopyState = { copy: null, failure: null };
  readonly loaded: Promise<void>;

  private readonly fileName: string;
  private readonly pump = new Pump(() => this.renew().catch((error: unknown) => this.fail(error)));
  private readonly photoPump = new Pump(() => this.fetchPhotos());
  private readonly inTurn = pLimit(1);
  private savedText = '';

  constructor(
    private readonly ports: QueuePorts,
    userId: string,
    private readonly queue: Queue,
    private readonly onChange: (state: CopyState) => void,
  ) {
    this.fileName = `routes-${userId}.v1.json`;
    // A copy that cannot be read is only a copy: the next refresh replaces it.
    this.loaded = this.load().catch(() => undefined);
  }

  refresh() {
    return this.pump.wake();
  }

  async markSeen(routeId: string, stops: SeenStop[]) {
    const { copy } = this.state;
    if (copy) await this.save({ ...copy, seen: { ...copy.seen, [routeId]: stops } });
  }

  stop() {
    this.pump.stop();
    this.photoPump.stop();
  }

  /** Customers' details leave the device with the user. */
  async erase() {
    await this.loaded;
    await this.removeUnlessQueued([
      this.fileName,
      ...photoIdsIn(this.state.copy).map(photoFileName),
    ]);
  }

  private async load() {
    const file = await this.ports.files.open(this.fileName);
    // Without the queue, the copy would show finished stops as open.
    await this.queue.loaded;
    if (!file) return;
    this.savedText = await file.text();
    this.update({ copy: JSON.parse(this.savedText) as Copy });
  }

  private async renew() {
    await this.loaded;
    // Between sends, so that the routes and the cash agree on which payments have arrived.
    const [sent, fresh] = await this.queue.betweenSends(async () => {
      const answered = this.queue.state.items.filter(({ state }) => state === 'sent');
      return [answered, await fetchCopy(this.ports.api)] as const;
    });
    if (this.pump.stopped) return;

    const previous = this.state.copy;
    const seen = Object.fromEntries(fresh.routes.map(({ id }) => [id, previous?.seen[id]]));
    await this.save({ ...fresh, seen });
    await this.queue.forget(sent);
    this.update({ failure: null });

    const needed = new Set(photoIdsIn(fresh).map(photoFileName));
    const held = photoIdsIn(previous)
      .map(photoFileName)
      .concat(sent.flatMap(({ fileName }) => fileName ?? []));
    await this.removeUnlessQueued(held.filter((name) => !needed.has(name)));
    void this.photoPump.wake();
  }

  private async save(copy: Copy) {
    const text = JSON.stringify(copy);
    if (text === this.savedText) return;
    this.update({ copy });
    await this.inTurn(() => this.ports.files.write(this.fileName, text)).catch(() => {
      throw new AppError('STORAGE_FULL');
    });
    this.savedText = text;
  }

  /** Pickup photos from other phones, which the driver will want at a door with no signal. */
  private async fetchPhotos() {
    const { files } = this.ports;
    for (const id of photoIdsIn(this.state.copy)) {
      const name = photoFileName(id);
      if (this.photoPump.stopped || (await files.open(name))) continue;
      await refusalTo(readPhoto(this.ports, id).then((bytes) => files.write(name, bytes)));
    }
  }

  private removeUnlessQueued(names: string[]) {
    const queued = new Set(this.queue.state.items.map(({ fileName }) => fileName));
    return this.inTurn(() => this.ports.files.remove(names.filter((name) => !queued.has(name))));
  }

  private fail(error: unknown): never {
    const { code, details } = error instanceof AppError ? error : new AppError('INTERNAL');
    this.update({ failure: { code, details } });
    throw error;
  }

  private update(change: Partial<CopyState>) {
    this.state = { ...this.state, ...change };
    if (!this.pump.stopped) this.onChange(this.state);
  }
}
