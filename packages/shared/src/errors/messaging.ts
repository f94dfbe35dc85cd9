import type { Refusals } from './refusal.ts';

export const messagingErrors = {
  BAD_SIGNATURE: {
    status: 403,
    en: 'The request is not signed with the right secret.',
    ro: 'Cererea nu este semnată cu secretul corect.',
  },
} satisfies Refusals;
