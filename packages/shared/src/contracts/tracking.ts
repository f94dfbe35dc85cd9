import { z } from 'zod';
import { language } from './common.ts';
import type { Contracts } from './endpoint.ts';

export const trackingApi = {
  page: {
    summary: "A parcel's public page, in the language of `lang` or of Accept-Language",
    method: 'GET',
    path: '/t/:trackingToken',
    access: 'public',
    params: z.object({ trackingToken: z.string() }),
    query: z.object({ lang: language.optional() }),
    response: 'raw',
  },
  font: {
    summary: 'A typeface of the public pages',
    method: 'GET',
    path: '/fonts/:file',
    access: 'public',
    params: z.object({ file: z.enum(['Pretendard-Medium.woff2', 'Pretendard-SemiBold.woff2']) }),
    response: 'raw',
  },
} as const satisfies Contracts;
