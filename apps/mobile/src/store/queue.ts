import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { newId } from '../services/newId';
import type { Kind, NewItem, QueuedItem } from '../services/queue/kinds';
import { offlineSlice, useOfflineWork } from './offline';

/** Queues the calls of one tap, resolving once they are on disk. A label makes it undoable. */
export function useEnqueue() {
  const { queue } = useOfflineWork();
  return useCallback(
    (items: NewItem[], undoLabel?: string) => queue.add(newId(), items, undoLabel),
    [queue],
  );
}

export const useQueue = () => useSelector(offlineSlice.selectors.items);

/** A `sent` item may be in the server's answers already, so tell the two apart by id. */
export function useQueued<K extends Kind>(kind: K) {
  const items = useQueue();
  return useMemo(
    () => items.filter((item) => item.kind === kind) as unknown as QueuedItem<K>[],
    [items, kind],
  );
}
