import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** The text as it stood when the user last paused, for asking the server as they type. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
