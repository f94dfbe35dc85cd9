import { z } from 'zod';
import { byId, id, instant, nothing, text } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';
import { routeSummary } from './route.ts';

export const MAX_MESSAGE_LENGTH = 500;

const newMessage = z.object({
  id: id.optional(),
  text: text(MAX_MESSAGE_LENGTH).min(1),
  /** When it was written, which for a queued message is before it arrives. */
  at: instant.optional(),
});
const message = z.object({
  id,
  routeId: id,
  fromUserId: id,
  fromName: z.string(),
  text: z.string(),
  at: instant,
});
const thread = z.object({
  route: routeSummary.pick({
    id: true,
    number: true,
    name: true,
    status: true,
    driverId: true,
    driverName: true,
  }),
  last: message.pick({ fromUserId: true, text: true, at: true }).nullable(),
  unread: z.int(),
});

export type NewMessage = z.infer<typeof newMessage>;
export type Message = z.infer<typeof message>;
export type Thread = z.infer<typeof thread>;

export const messagesApi = {
  threads: {
    summary: "The threads of the caller's open routes, and any written in this week",
    method: 'GET',
    path: '/threads',
    access: EVERY_ROLE,
    response: z.array(thread),
    reads: ['messages'],
  },
  list: {
    summary: "A route's messages, in the order they arrived",
    method: 'GET',
    path: '/routes/:id/messages',
    access: EVERY_ROLE,
    params: byId,
    response: z.array(message),
    reads: ['messages'],
  },
  send: {
    summary: "Write in a route's thread",
    method: 'POST',
    path: '/routes/:id/messages',
    access: EVERY_ROLE,
    params: byId,
    body: newMessage,
    response: message,
    changes: ['messages'],
  },
  markRead: {
    summary: 'Mark a thread as read up to one message',
    method: 'POST',
    path: '/routes/:id/messages/read',
    access: EVERY_ROLE,
    params: byId,
    body: z.object({ messageId: id }),
    response: nothing,
    changes: ['messages'],
  },
} as const satisfies Contracts;
