import { AppError } from '@drumbun/shared/errors/app-error';
import sharp from 'sharp';

const ACCEPTED = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 64_000_000;

/** An upload drawn anew: upright, at most `maxSide` pixels a side, and without its EXIF data. */
export async function redraw(
  upload: Buffer,
  format: 'jpeg' | 'png',
  maxSide: number,
): Promise<Buffer> {
  try {
    const picture = sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true });
    if (!ACCEPTED.includes((await picture.metadata()).format)) throw new AppError('NOT_AN_IMAGE');
    return await picture
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten(format === 'jpeg' && { background: 'white' })
      .toFormat(format)
      .toBuffer();
  } catch {
    throw new AppError('NOT_AN_IMAGE');
  }
}
