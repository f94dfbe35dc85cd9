import { router, useLocalSearchParams } from 'expo-router';
import { useIsDesk } from '../../../theme/useIsDesk';
import { useThreads } from '../hooks/useThreads';
import { MessagesView } from './MessagesView';
import { ThreadScreen } from './ThreadScreen';

export function MessagesScreen() {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  const isDesk = useIsDesk();
  const threads = useThreads();
  const thread = routeId ? <ThreadScreen key={routeId} routeId={routeId} /> : null;

  function open(id: string) {
    // Beside an open thread, the list keeps its place.
    if (routeId) router.setParams({ routeId: id });
    else router[isDesk ? 'replace' : 'push'](`/messages/${id}`);
  }

  if (thread && !isDesk) return thread;
  return <MessagesView threads={threads} selectedId={routeId} onOpen={open} thread={thread} />;
}
