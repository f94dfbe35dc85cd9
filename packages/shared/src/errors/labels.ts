import type { Refusals } from './refusal.ts';

export const labelErrors = {
  TOO_MANY_LABELS: {
    status: 422,
    en: 'That is {count} labels, and at most {max} print at once. Print them from each order.',
    ro: 'Sunt prea multe etichete ({count}); limita este {max}. Tipărește-le din fiecare comandă.',
  },
  NO_LABELS: {
    status: 422,
    en: 'This route has no parcels to label.',
    ro: 'Ruta nu are colete de etichetat.',
  },
} satisfies Refusals;
