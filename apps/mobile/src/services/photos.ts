import { photosApi } from '@drumbun/shared/contracts/photos';
import type { ApiClient } from './api/ApiClient';
import type { Files } from './device';

export const photoFileName = (id: string) => `photo-${id}.jpg`;

/** From this device if it holds the photo, otherwise from the server. */
export async function readPhoto({ api, files }: { api: ApiClient; files: Files }, id: string) {
  const file = await files.open(photoFileName(id));
  return file ? file.bytes() : api.download(photosApi.file, { params: { id } });
}
