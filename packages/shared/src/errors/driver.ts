import type { Refusals } from './refusal.ts';

export const driverErrors = {
  NOT_AN_IMAGE: {
    status: 400,
    en: 'This file is not a JPEG, PNG or WebP picture.',
    ro: 'Fișierul nu este o imagine JPEG, PNG sau WebP.',
  },
  CAMERA_DENIED: {
    status: 403,
    en: 'A pickup needs a photo. Allow Drumbun to use the camera in the system settings.',
    ro: 'Ridicarea are nevoie de o poză. Permite accesul Drumbun la cameră din setările telefonului.',
  },
  LOCATION_UNAVAILABLE: {
    status: 403,
    en: 'Your position is not available. Turn location on and allow Drumbun to use it.',
    ro: 'Poziția ta nu este disponibilă. Pornește localizarea și permite accesul Drumbun la ea.',
  },
  LOCATION_IMPRECISE: {
    status: 422,
    en: 'Your position is only known to {metres} m. Step into the open and try again.',
    ro: 'Poziția ta are o precizie de doar {metres} m. Ieși în loc deschis și încearcă din nou.',
  },
  PHOTO_MISSING: {
    status: 410,
    en: 'The photo is no longer on this device. Take it again.',
    ro: 'Poza nu mai este pe acest dispozitiv. Fă-o din nou.',
  },
  STORAGE_FULL: {
    status: 507,
    en: 'Not saved: this device may be out of space. Free some up and try again.',
    ro: 'Nu s-a salvat: dispozitivul pare să nu mai aibă spațiu. Eliberează spațiu și încearcă din nou.',
  },
} satisfies Refusals;
