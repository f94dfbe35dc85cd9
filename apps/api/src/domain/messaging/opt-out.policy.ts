import { wordsOf } from '../words.ts';

/** What a customer's reply asks for. "I am at the bus stop" and "start at 9" ask for nothing. */
export function wishIn(reply: string): 'stop' | 'start' | null {
  const words = wordsOf(reply).join(' ');
  if (/^(please |va rog )?(stop|unsubscribe|dezabonare)( please| va rog)?$/.test(words))
    return 'stop';
  return words === 'start' ? 'start' : null;
}
