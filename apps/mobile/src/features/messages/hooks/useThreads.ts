import { messagesApi, type Thread } from '@drumbun/shared/contracts/messages';
import { useCopy } from '../../../store/offline';
import { useRead, type Query } from '../../../store/queries';

/** A driver who starts the app with no signal still gets each route's thread. */
export function useThreads(): Query<Thread[]> {
  const threads = useRead(messagesApi.threads, {});
  const copy = useCopy();
  if (threads.data || !copy) return threads;
  return {
    ...threads,
    data: copy.routes.map((route) => ({
      route,
      last: copy.messages[route.id]?.at(-1) ?? null,
      unread: 0,
    })),
  };
}
