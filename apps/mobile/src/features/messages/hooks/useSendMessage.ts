import { messagesApi } from '@drumbun/shared/contracts/messages';
import { useRef } from 'react';
import { newId } from '../../../services/newId';
import { useSend } from '../../../store/queries';
import { useEnqueue } from '../../../store/queue';
import { useUser } from '../../../store/session';

/** A driver's message joins the offline queue; the office's goes at once. */
export function useSendMessage(routeId: string) {
  const { role } = useUser();
  const enqueue = useEnqueue();
  const send = useSend();
  // Sent again after a lost reply, the same text keeps its id, and so is stored once.
  const unconfirmedIds = useRef(new Map<string, string>()).current;

  return async (text: string) => {
    const id = unconfirmedIds.get(text) ?? newId();
    unconfirmedIds.set(text, id);
    const request = { params: { id: routeId }, body: { id, text, at: new Date().toISOString() } };
    if (role === 'driver') await enqueue([{ kind: 'message', request }]);
    else await send(messagesApi.send, request);
    unconfirmedIds.delete(text);
  };
}
