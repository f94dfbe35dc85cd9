import { useRef, useState } from 'react';
import { errorText } from '../../i18n/errors';
import { useToast } from '../../store/toast';

/** Runs what a tap starts: one run at a time, with its failure shown. */
export function useAction(action?: () => unknown) {
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run() {
    if (running.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    setBusy((running.current = true));
    void result
      .catch((error: unknown) => toast(errorText(error), 'urgent'))
      .finally(() => setBusy((running.current = false)));
  }

  return { run, busy };
}
