import { AppError } from '@drumbun/shared/errors/app-error';
import type { Bytes } from '../../../services/device';
import { useServices } from '../../../services/Services';
import { useEnqueue } from '../../../store/queue';
import { useUser } from '../../../store/session';
import { photoItem, type PhotoTarget } from '../model/items';

/** A photo is queued the moment it is taken, so that no half-finished form can lose it. */
export function usePhotoCapture() {
  const { camera, records } = useServices();
  const enqueue = useEnqueue();
  const key = `capture/${useUser().id}`;

  async function keep(targets: PhotoTarget[], picture: Bytes | null) {
    if (picture) await enqueue(targets.map((target) => photoItem(target, 'parcel', picture)));
    await records.remove([key]);
  }

  return {
    async take(targets: PhotoTarget[]) {
      // Android may end the app while its camera is open.
      await records.write([[key, JSON.stringify(targets)]]).catch(() => {
        throw new AppError('STORAGE_FULL');
      });
      await keep(targets, await camera.capture());
    },

    async recover() {
      const [interrupted] = await records.read(key);
      if (interrupted)
        await keep(JSON.parse(interrupted[1]) as PhotoTarget[], await camera.recover());
    },
  };
}
