import type { Refusals } from './refusal.ts';

export const routeErrors = {
  PHOTO_REQUIRED: {
    status: 422,
    en: 'Take a photo of the parcel first.',
    ro: 'Fă mai întâi o poză coletului.',
  },
} satisfies Refusals;
