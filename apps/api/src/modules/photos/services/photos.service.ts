import { pathOf } from '@drumbun/shared/contracts/endpoint';
import { photosApi, type NewPhoto, type Photo } from '@drumbun/shared/contracts/photos';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { companyFolder, FileStore } from '../../../common/file-store.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { Jobs } from '../../../common/jobs.ts';
import { redraw } from '../../../common/pictures.ts';
import { deleteAfter, purgeLine } from '../../../domain/photos/retention.policy.ts';
import { mayReportOn, maySee } from '../../../domain/routes/access.policy.ts';
import { PhotosRepository, type StoredPhoto } from './photos.repository.ts';

const MAX_SIDE = 1600;
const PURGE_BATCH = 500;

export const photoKey = (companyId: string, id: string) =>
  `${companyFolder(companyId)}/photos/${id}.jpg`;

const asPhoto = ({ orderEndedAt, ...photo }: StoredPhoto): Photo => ({
  ...photo,
  url: pathOf(photosApi.file, { params: photo }),
  deleteAfter: deleteAfter(orderEndedAt),
});

@Injectable()
export class PhotosService {
  constructor(
    private readonly repository: PhotosRepository,
    private readonly db: Database,
    private readonly files: FileStore,
    private readonly clock: Clock,
    private readonly changes: Changes,
    jobs: Jobs,
  ) {
    jobs.defineSweep('purge-photos', '*/10 * * * *', () => this.purge());
  }

  async store(caller: Caller, photo: NewPhoto, upload: Buffer): Promise<Photo> {
    const stop = await this.db.transaction(() => this.repository.stop(photo.stopId));
    if (!mayReportOn(caller, stop)) throw new AppError('NOT_FOUND');
    const picture = await redraw(upload, 'jpeg', MAX_SIDE);

    return this.db.transaction(async () => {
      if (await this.repository.insert({ ...photo, orderId: stop.orderId }))
        await this.files.write(this.keyOf(photo.id), picture);
      const stored = await this.repository.get(photo.id);
      if (stored.stopId !== photo.stopId) throw new AppError('NOT_FOUND');
      return asPhoto(stored);
    });
  }

  async read(caller: Caller, id: string): Promise<Buffer> {
    const { orderId } = await this.repository.get(id);
    const isKept = (await this.ofOrders([orderId])).some((photo) => photo.id === id);
    const stops = await this.repository.stopsOf(orderId);
    if (!isKept || !stops.some((stop) => maySee(caller, stop))) throw new AppError('NOT_FOUND');
    return this.files.read(this.keyOf(id));
  }

  /** Oldest first. A photo past its time is gone from here even before the purge has run. */
  async ofOrders(orderIds: string[]): Promise<Photo[]> {
    return (await this.repository.keptFor(orderIds, purgeLine(this.clock.now()))).map(asPhoto);
  }

  hasParcelPhoto(stopId: string): Promise<boolean> {
    return this.repository.hasParcelPhoto(stopId);
  }

  private async purge() {
    const line = purgeLine(this.clock.now());
    const expired = await this.db.transaction(() => this.repository.expired(line, PURGE_BATCH));
    if (expired.length === 0) return;
    // Files first: a row left by a crash is found again, a file would not be.
    await Promise.all(expired.map(({ id }) => this.files.remove(this.keyOf(id))));
    await this.db.transaction(() => this.repository.remove(expired.map(({ id }) => id)));
    await this.changes.announce(['orders']);
    if (expired.length === PURGE_BATCH) await this.purge();
  }

  private keyOf(id: string) {
    return photoKey(this.db.companyId, id);
  }
}
