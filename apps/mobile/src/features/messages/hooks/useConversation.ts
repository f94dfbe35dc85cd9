import { messagesApi, type Message } from '@drumbun/shared/contracts/messages';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useServices } from '../../../services/Services';
import { useCopy } from '../../../store/offline';
import { useRead, useSend, type Failure, type Query } from '../../../store/queries';
import { useQueued } from '../../../store/queue';
import { useUser } from '../../../store/session';

const POLL_WHILE_READING_MS = 3000;

export type Line = Message & { pending?: boolean; rejection?: Failure };

/** A thread's messages, with those still queued on this phone. Seeing them marks them read. */
export function useConversation(routeId: string): Query<Line[]> {
  const user = useUser();
  const { push } = useServices();
  const send = useSend();
  const isFocused = useIsFocused();
  const isInView = useIsForeground() && isFocused;
  const stored = useRead(messagesApi.list, { params: { id: routeId } });
  const saved = useCopy()?.messages[routeId];
  const known = stored.data ?? saved;
  const messages = known ?? [];

  const messageId = messages.filter(({ fromUserId }) => fromUserId !== user.id).at(-1)?.id;
  useEffect(() => {
    if (!messageId || !isInView) return;
    // If this fails, the thread merely stays unread until it is next opened.
    send(messagesApi.markRead, { params: { id: routeId }, body: { messageId } }).catch(() => null);
  }, [send, routeId, messageId, isInView]);

  useEffect(() => {
    if (user.role !== 'driver' || !isInView) return;
    const timer = setInterval(() => push.check(), POLL_WHILE_READING_MS);
    return () => clearInterval(timer);
  }, [push, user.role, isInView]);

  const queued = useQueued('message')
    .filter(({ request }) => request.params.id === routeId)
    .filter(({ request }) => !messages.some(({ id }) => id === request.body.id))
    .map(({ id, at, request, state, rejection }) => ({
      id: request.body.id ?? id,
      routeId,
      fromUserId: user.id,
      fromName: user.name,
      text: request.body.text,
      at,
      pending: state === 'waiting',
      rejection,
    }));

  return { ...stored, data: queued.length > 0 ? [...messages, ...queued] : known };
}
