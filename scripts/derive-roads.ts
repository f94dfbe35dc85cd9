// Writes packages/roads/data. docs/places-and-roads.md says where the source comes from.
import {
  BUILT_UP_FILE,
  LAND_FILE,
  ROADS_FILE,
  type StoredArea,
  type StoredRoad,
} from '@drumbun/roads/bundled-files';
import { writeDataFile } from '@drumbun/roads/data-file';
import { encodeLine } from '@drumbun/roads/geometry';
import type { Point } from '@drumbun/roads/types';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { partition } from 'es-toolkit';
import type { Feature, Polygon } from 'geojson';
import simplify from 'simplify-js';
import whichPolygon from 'which-polygon';
import { customsZoneAt, OPEN_ZONE, splitAtCustoms } from './derive/borders.ts';
import { COVERED_COUNTRIES, OPEN_COUNTRIES } from './derive/countries.ts';
import { endsOf, joinUp, junctionKey } from './derive/junctions.ts';
import { isInEurope, readPolygons, readRoads, toPoint, type Line } from './derive/natural-earth.ts';
import { mainNetworks, withIslandFerries } from './derive/networks.ts';

/** Boulogne, which Natural Earth still gives a ferry. */
const CLOSED_PORT = { lat: 50.75, lon: 1.6 };
const TOLERANCE_DEGREES = { europe: 0.004, elsewhere: 0.08 };

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: derive-roads <folder of ne_10m_roads.shp>');

const lands = await readPolygons(folder, 'admin_0_countries_lakes');
const landQuery = whichPolygon({ type: 'FeatureCollection', features: lands });
const landAt = ({ lon, lat }: Point) => landQuery([lon, lat]);
const countryAt = (point: Point) => landAt(point)?.country;
const zoneAt = (point: Point) => customsZoneAt(point, countryAt);

// A bridge may lie in no country at all.
const isCovered = (countries: string[]) =>
  countries.length === 0 || countries.some((country) => COVERED_COUNTRIES.has(country));
const isWanted = (line: Line) =>
  line.kind === 'ferry'
    ? endsOf(line).every((end) => distanceKm(end, CLOSED_PORT) > 10)
    : isCovered(line.points.flatMap((point) => countryAt(point) ?? []));

function withCustoms(line: Line) {
  if (line.kind !== 'ferry') return splitAtCustoms(line, countryAt);
  const [from, to] = endsOf(line).map((end) => zoneAt(end) ?? OPEN_ZONE);
  return [{ ...line, customs: from !== to }];
}

const junctions = new Map<string, number>();
function numberOf(point: Point) {
  const number = junctions.get(junctionKey(point)) ?? junctions.size;
  junctions.set(junctionKey(point), number);
  return number;
}

function toStoredAreas({
  geometry,
  properties,
}: Feature<Polygon, { country: string }>): StoredArea[] {
  const isNear = geometry.coordinates.flat().map(toPoint).some(isInEurope);
  const tolerance = TOLERANCE_DEGREES[isNear ? 'europe' : 'elsewhere'];
  const rings = geometry.coordinates
    .map((ring) =>
      simplify(
        ring.map(([x = 0, y = 0]) => ({ x, y })),
        tolerance,
        true,
      ),
    )
    .filter((ring) => ring.length > 4)
    .map((ring) => encodeLine(ring.map(({ x, y }) => toPoint([x, y]))));
  return rings.length > 0 ? [{ open: OPEN_COUNTRIES.has(properties.country), rings }] : [];
}

const lines = joinUp((await readRoads(folder)).filter(isWanted), (point) => !!zoneAt(point));
const network = withIslandFerries(mainNetworks(lines.flatMap(withCustoms), landAt));

// A foreign road that strays over the border must not become the way to the villages beside it.
const [open, foreign] = partition(
  network.filter(({ customs }) => !customs),
  (road) => endsOf(road).every((end) => (zoneAt(end) ?? OPEN_ZONE) === OPEN_ZONE),
);
const inland = new Set([...mainNetworks(open, landAt).flat(), ...foreign]);

const roads = network.map((road): StoredRoad => {
  const [from, to] = endsOf(road);
  const { kind, customs, points } = road;
  const joinable = kind !== 'ferry' && inland.has(road);
  return {
    kind,
    from: numberOf(from),
    to: numberOf(to),
    customs,
    joinable,
    line: encodeLine(points),
  };
});
const builtUp = (await readPolygons(folder, 'urban_areas')).filter(({ geometry }) =>
  COVERED_COUNTRIES.has(countryAt(toPoint(geometry.coordinates[0]?.[0] ?? [])) ?? ''),
);

writeDataFile(ROADS_FILE, roads);
writeDataFile(LAND_FILE, lands.flatMap(toStoredAreas));
writeDataFile(BUILT_UP_FILE, builtUp.flatMap(toStoredAreas));
console.log(`${roads.length} roads between ${junctions.size} junctions`);
