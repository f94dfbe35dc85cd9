import { useState } from 'react';
import type { WorkedRoute } from '../model/workedRoute';

/** The route on show. A choice lapses when dispatch gives or closes a route. */
export function useChosenRoute(routes: WorkedRoute[]) {
  const among = routes
    .map(({ id }) => id)
    .sort()
    .join();
  const [choice, setChoice] = useState<{ id: string; among: string }>();
  const choose = (id: string) => setChoice({ id, among });

  const chosen = routes.find(({ id }) => id === choice?.id && among === choice.among);
  const route = chosen ?? routes[0];
  // Held, so that finishing it shows its cash and not the next route's Start under the same thumb.
  if (!chosen && route?.status === 'active') choose(route.id);
  return { route, choose };
}
