import { z } from 'zod';
import { country, instant, orBlank, point, precision, text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';

/** As typed. Without a country, the postcode or the locality decides it. */
const address = z.object({
  address: text(300).default(''),
  locality: orBlank(text(120)),
  county: orBlank(text(120)),
  postcode: orBlank(text(12)),
  country: orBlank(country),
});

const locality = point.extend({
  name: z.string(),
  county: z.string().nullable(),
  country: z.string(),
  timeZone: z.string(),
});

const place = locality.omit({ name: true }).extend({ precision, town: z.string() });

const located = z.object({
  /** Null when the address names no known place, or several. */
  place: place.nullable(),
  /** The localities that it may mean, when it names several. */
  candidates: z.array(locality),
});

const mapData = z.object({
  bundled: z.object({ localities: z.int(), postalAreas: z.int() }),
  /** What the operator imported, by country. */
  places: z.array(
    z.object({ country: z.string(), postcodes: z.int(), localities: z.int(), importedAt: instant }),
  ),
  streets: z.object({ files: z.array(z.string()), importedAt: instant }).nullable(),
});

export const MAX_TILE_ZOOM = 18;
/** For Leaflet's `tileLayer`, after the server's address. */
export const BASE_MAP_TILES = '/base-map/{z}/{x}/{y}';

const tileIndex = z.coerce.number().int().min(0);
const tile = z
  .object({ z: tileIndex.max(MAX_TILE_ZOOM), x: tileIndex, y: tileIndex })
  .refine(({ z: zoom, x, y }) => Math.max(x, y) < 2 ** zoom);

export type Address = Partial<z.infer<typeof address>>;
export type Locality = z.infer<typeof locality>;
export type Place = z.infer<typeof place>;
export type Located = z.infer<typeof located>;
export type MapData = z.infer<typeof mapData>;
export type Tile = z.infer<typeof tile>;

export const placesApi = {
  suggest: {
    summary: 'Suggest towns and villages whose name starts as typed, largest first',
    method: 'GET',
    path: '/places/localities',
    access: EVERY_ROLE,
    query: z.object({ q: text(120).default(''), country: country.optional() }),
    response: z.array(locality),
  },
  locate: {
    summary: 'Find an address on the map; a POST, so that it stays out of logs',
    method: 'POST',
    path: '/places/locate',
    access: EVERY_ROLE,
    body: address,
    response: located,
  },
  mapData: {
    summary: 'Say which places and roads this server has',
    method: 'GET',
    path: '/places/data',
    access: OFFICE,
    response: mapData,
  },
  baseMap: {
    summary: 'Draw one 256-pixel SVG tile of land, borders, roads and towns',
    method: 'GET',
    path: '/base-map/:z/:x/:y',
    access: 'public',
    params: tile,
    response: 'raw',
  },
} as const satisfies Contracts;
