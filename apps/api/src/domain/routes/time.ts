export const MINUTE_MS = 60_000;

export const plusMinutes = (at: string, minutes: number) =>
  new Date(Date.parse(at) + minutes * MINUTE_MS).toISOString();

export const minutesBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / MINUTE_MS;

export const isBefore = (a: string, b: string) => minutesBetween(a, b) > 0;
export const earlierOf = (a: string, b: string) => (isBefore(a, b) ? a : b);
export const laterOf = (a: string, b: string) => (isBefore(a, b) ? b : a);

export const byTime = (a: { at: string }, b: { at: string }) => minutesBetween(b.at, a.at);
