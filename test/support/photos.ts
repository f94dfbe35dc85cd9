import { randomUUID } from 'node:crypto';
import { photosApi, type NewPhoto } from '@drumbun/shared/contracts/photos';
import sharp from 'sharp';
import type { Client } from '../../dev/client.ts';

/** A JPEG the colour of cardboard. */
export const parcelPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#C69C6D' } })
    .jpeg()
    .toBuffer();

export async function uploadPhoto(driver: Client, stopId: string, fields: Partial<NewPhoto> = {}) {
  return driver.call(photosApi.upload, {
    body: { id: randomUUID(), stopId, takenAt: new Date().toISOString(), ...fields },
    file: new Blob([new Uint8Array(await parcelPicture())]),
  });
}
