import type { Point } from '../contracts/common.ts';

const EARTH_DIAMETER_KM = 12_742;
const RADIANS = Math.PI / 180;

export const pointOf = ({
  lat,
  lon,
}: {
  lat?: number | null;
  lon?: number | null;
}): Point | null => (lat == null || lon == null ? null : { lat, lon });

/** As the crow flies. */
export function distanceKm(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  return EARTH_DIAMETER_KM * Math.asin(Math.min(1, Math.sqrt(north ** 2 + narrowing * east ** 2)));
}

const DEGREES = '(-?\\d{1,3}\\.\\d+)';
const PAIR = `${DEGREES},[ +]*${DEGREES}`;

// In order of trust: a link's marker comes before the centre of its view.
const DECIMAL_FORMS = [
  `^\\(?${DEGREES}\\s*[,; ]\\s*${DEGREES}\\)?$`,
  '^\\(?(-?\\d{1,2},\\d+)(?:\\s*;\\s*|,?\\s+)(-?\\d{1,3},\\d+)\\)?$',
  `^[^]*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\\.)?${PAIR}`,
  `(?:[?&]ll=|^geo:|/(?:place|search)/)${PAIR}`,
  `/@${PAIR}`,
  `#map=\\d+/${DEGREES}/${DEGREES}`,
].map((form) => new RegExp(form));

const ANGLE = `(\\d{1,3})°\\s*(\\d{1,2})['′]\\s*(\\d{1,2}(?:\\.\\d+)?)["″]\\s*`;
const SEXAGESIMAL = new RegExp(`^${ANGLE}([NS])[\\s,]*${ANGLE}([EW])$`);

/** The point in typed coordinates or a map link. Shortened links hold none. */
export function readPoint(typed: string): Point | null {
  const text = typed.trim().replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const [lat = NaN, lon = NaN] = readDecimal(text) ?? readSexagesimal(text) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

const readDecimal = (text: string) =>
  DECIMAL_FORMS.map((form) => form.exec(text))
    .find(Boolean)
    ?.slice(1)
    .map((degrees) => Number(degrees.replace(',', '.')));

function readSexagesimal(text: string) {
  const parts = SEXAGESIMAL.exec(text);
  if (!parts) return undefined;
  return [parts.slice(1, 5), parts.slice(5)].map(([degrees, minutes, seconds, hemisphere]) => {
    const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
    return hemisphere === 'S' || hemisphere === 'W' ? -angle : angle;
  });
}
