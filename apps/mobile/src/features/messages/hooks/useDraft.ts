import { useEffect, useState } from 'react';
import { useUser } from '../../../store/session';

const drafts = new Map<string, string>();

/** Unsent text, which waits in its thread while the user looks elsewhere. */
export function useDraft(routeId: string) {
  const key = `${useUser().id} ${routeId}`;
  const [draft, setDraft] = useState(drafts.get(key) ?? '');
  useEffect(() => void drafts.set(key, draft), [key, draft]);
  return [draft, setDraft] as const;
}
