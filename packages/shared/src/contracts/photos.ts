import { z } from 'zod';
import { byId, id, instant } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';

const photoKind = z.enum(['parcel', 'signature']);

export const photo = z.object({
  id,
  orderId: id,
  stopId: id,
  kind: photoKind,
  /** A path on the API; it needs the caller's token. */
  url: z.string(),
  takenAt: instant,
  deleteAfter: instant.nullable(),
});
const newPhoto = z.object({ id, stopId: id, takenAt: instant, kind: photoKind.default('parcel') });
export type Photo = z.infer<typeof photo>;
export type NewPhoto = z.infer<typeof newPhoto>;

export const photosApi = {
  upload: {
    summary: 'Store a photo or signature taken at a stop',
    method: 'POST',
    path: '/photos',
    access: EVERY_ROLE,
    body: newPhoto,
    upload: { maxBytes: 10_000_000 },
    response: photo,
    changes: ['orders'],
  },
  file: {
    summary: 'The picture, as JPEG',
    method: 'GET',
    path: '/photos/:id',
    access: EVERY_ROLE,
    params: byId,
    response: 'raw',
  },
} as const satisfies Contracts;
