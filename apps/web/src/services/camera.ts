import { PHOTO, type Camera } from '@drumbun/mobile/src/services/device';
import { AppError } from '@drumbun/shared/errors/app-error';
import { chooseFile } from './documents';

export const camera: Camera = {
  async capture() {
    const file = await chooseFile({ accept: 'image/*', capture: 'environment' });
    return file && shrunk(file);
  },
  recover: async () => null,
};

async function shrunk(file: File) {
  const original = await createImageBitmap(file).catch(() => {
    throw new AppError('NOT_AN_IMAGE');
  });
  const { width, height } = original;
  const scale = Math.min(1, PHOTO.maxSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  canvas.getContext('2d')?.drawImage(original, 0, 0, canvas.width, canvas.height);
  original.close();

  const small = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO.quality });
  return new Uint8Array(await small.arrayBuffer());
}
