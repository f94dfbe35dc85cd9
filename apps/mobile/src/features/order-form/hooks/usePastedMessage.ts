import { orderEntryApi, pastedMessage } from '@drumbun/shared/contracts/order-entry';
import { explainIssue } from '@drumbun/shared/errors/issues';
import { useRef, useState } from 'react';
import { get } from 'react-hook-form';
import { errorText } from '../../../i18n/errors';
import { useSend } from '../../../store/queries';
import { keepingTyped } from '../model/merge';
import { withMessage } from '../model/pasted';
import type { OrderForm, OrderValues } from '../model/values';

/** More new characters at once than this were pasted, not typed. */
const PASTE_LENGTH = 12;

export function usePastedMessage(form: OrderForm) {
  const send = useSend();
  const [text, setText] = useState('');
  const [filled, setFilled] = useState<{
    text: string;
    before: OrderValues;
    after: OrderValues;
    unsure: string[];
  }>();
  const [error, setError] = useState<string>();
  const asked = useRef(0);

  async function fillFrom(message: string) {
    const [issue] =
      pastedMessage.safeParse({ text: message }, { reportInput: true }).error?.issues ?? [];
    setError(issue && errorText(explainIssue(issue)));
    if (issue) return;
    const turn = ++asked.current;
    try {
      const read = await send(orderEntryApi.parse, { body: { text: message } });
      if (turn !== asked.current) return;
      // A second message replaces all that the first filled in, but not what was typed since.
      const typed = form.getValues();
      const before = filled ? keepingTyped(filled.after, typed, filled.before) : typed;
      const after = withMessage(before, read);
      form.reset(after, { keepDefaultValues: true });
      setFilled({ text: message, before, after, unsure: read.unsure });
    } catch (failure) {
      setError(errorText(failure));
    }
  }

  function outcome() {
    if (filled?.text !== text) return null;
    if (JSON.stringify(filled.before) === JSON.stringify(filled.after)) return 'nothingRead';
    return filled.unsure.length > 0 ? 'filledUnsure' : 'filled';
  }

  return {
    text,
    error,
    outcome: outcome(),
    doubts: new Map<string, unknown>(filled?.unsure.map((path) => [path, get(filled.after, path)])),
    fill: () => fillFrom(text),
    type(next: string) {
      setText(next);
      if (next.length - text.length > PASTE_LENGTH) void fillFrom(next);
    },
  } as const;
}
