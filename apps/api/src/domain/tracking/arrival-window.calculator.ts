import { doorDay } from '../routes/door-hours.policy.ts';
import { MINUTE_MS } from '../routes/time.ts';

const NARROWEST_MARGIN = 10 * MINUTE_MS;
const WIDEST_MARGIN = 180 * MINUTE_MS;
/** An estimate may be out by about this share of the time still to go. */
const DRIFT = 0.12;

type DoorHours = { from: string; to: string; timeZone: string } | null;

/** The span that a customer is told: hours wide days ahead, and minutes wide as the van nears. */
export function arrivalWindow(eta: string, now: Date, doorHours: DoorHours = null) {
  // A van that is overdue is still to come.
  const due = Math.max(Date.parse(eta), +now);
  const margin = Math.min(NARROWEST_MARGIN + (due - +now) * DRIFT, WIDEST_MARGIN);
  const step = (margin > 60 * MINUTE_MS ? 30 : 5) * MINUTE_MS;
  const { opens, closes } = hoursAround(due, doorHours) ?? { opens: -Infinity, closes: Infinity };
  return {
    from: new Date(Math.max(Math.floor(Math.max(due - margin, +now) / step) * step, opens)),
    to: new Date(Math.min(Math.ceil((due + margin) / step) * step, closes)),
  };
}

/** Null for a call planned outside the hours, as a customer may ask. */
function hoursAround(due: number, hours: DoorHours) {
  if (!hours) return null;
  const { opens, closes } = doorDay(hours, hours.timeZone, new Date(due).toISOString());
  const minute = Math.floor(due / MINUTE_MS);
  return closes > 0
    ? { opens: (minute + opens) * MINUTE_MS, closes: (minute + closes) * MINUTE_MS }
    : null;
}
