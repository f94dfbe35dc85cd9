import { messagesApi, type Thread } from '@drumbun/shared/contracts/messages';
import { useSavedRoutes } from '../../../store/offline';
import { useRead, type Query } from '../../../store/queries';

/** A driver who starts the app with no signal still gets a thread to write in for each route. */
export function useThreads(): Query<Thread[]> {
  const threads = useRead(messagesApi.threads, {});
  const saved = useSavedRoutes();
  if (threads.data || !saved) return threads;
  return { ...threads, data: saved.map((route) => ({ route, last: null, unread: 0 })) };
}
