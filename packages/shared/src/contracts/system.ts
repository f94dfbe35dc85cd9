import { z } from 'zod';
import { language, nothing } from './common.ts';
import { OFFICE, type Contracts } from './endpoint.ts';

export const HEARTBEAT_MS = 20_000;

export const systemApi = {
  frontPage: {
    summary: 'The front page',
    method: 'GET',
    path: '/',
    access: 'public',
    query: z.object({ lang: language.optional() }),
    response: 'raw',
  },
  health: {
    summary: 'Answers while the process runs',
    method: 'GET',
    path: '/health',
    access: 'public',
    response: nothing,
  },
  ready: {
    summary: 'Answers when the database does',
    method: 'GET',
    path: '/ready',
    access: 'public',
    response: nothing,
  },
  changes: {
    summary: 'Server-sent events, each a JSON list of the topics that changed',
    method: 'GET',
    path: '/changes',
    access: OFFICE,
    response: 'raw',
  },
} as const satisfies Contracts;
