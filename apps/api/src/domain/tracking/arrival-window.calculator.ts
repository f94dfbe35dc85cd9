import { dayIn, momentAt } from '@drumbun/shared/rules/calendar';

const MINUTE = 60_000;
const NARROWEST_MARGIN = 10 * MINUTE;
const WIDEST_MARGIN = 180 * MINUTE;
/** An estimate may be out by about this share of the time still to go. */
const DRIFT = 0.12;

type DoorHours = { from: string; to: string; timeZone: string } | null;

/** The span that a customer is told: hours wide days ahead, and minutes wide as the van nears. */
export function arrivalWindow(eta: string, now: Date, doorHours: DoorHours = null) {
  // A van that is overdue is still to come.
  const due = Math.max(Date.parse(eta), +now);
  const margin = Math.min(NARROWEST_MARGIN + (due - +now) * DRIFT, WIDEST_MARGIN);
  const step = (margin > 60 * MINUTE ? 30 : 5) * MINUTE;
  const { opens, closes } = hoursAround(due, doorHours) ?? { opens: -Infinity, closes: Infinity };
  return {
    from: new Date(Math.max(Math.floor(Math.max(due - margin, +now) / step) * step, opens)),
    to: new Date(Math.min(Math.ceil((due + margin) / step) * step, closes)),
  };
}

/** Null for a call planned outside the hours, as a customer may ask. */
function hoursAround(due: number, hours: DoorHours) {
  if (!hours) return null;
  const day = dayIn(hours.timeZone, new Date(due));
  const opens = Date.parse(momentAt(hours.timeZone, day, hours.from));
  const closes = Date.parse(momentAt(hours.timeZone, day, hours.to));
  return opens <= due && due < closes ? { opens, closes } : null;
}
