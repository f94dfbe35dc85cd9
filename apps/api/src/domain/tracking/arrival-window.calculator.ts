import { clamp } from 'es-toolkit';

const MINUTE_MS = 60_000;
const NARROWEST_MARGIN_MIN = 10;
const WIDEST_MARGIN_MIN = 180;
/** An estimate may be out by about this share of the time still to go. */
const DRIFT = 0.12;

export interface ArrivalWindow {
  from: Date;
  to: Date;
}

/** The span that a customer is told: hours wide days ahead, and minutes wide as the van nears. */
export function arrivalWindow(eta: string, now: Date): ArrivalWindow {
  const nowMin = now.getTime() / MINUTE_MS;
  // A van that is overdue is still to come.
  const dueMin = Math.max(Date.parse(eta) / MINUTE_MS, nowMin);
  const margin = clamp(NARROWEST_MARGIN_MIN + (dueMin - nowMin) * DRIFT, WIDEST_MARGIN_MIN);
  const step = margin > 60 ? 30 : 5;
  return {
    from: new Date(Math.floor(Math.max(dueMin - margin, nowMin) / step) * step * MINUTE_MS),
    to: new Date(Math.ceil((dueMin + margin) / step) * step * MINUTE_MS),
  };
}
