import type { Point } from '@drumbun/roads/types';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { groupBy, minBy } from 'es-toolkit';
import { endsOf, junctionKey } from './junctions.ts';
import type { Line } from './natural-earth.ts';

type Road = Line & { customs: boolean };

const SHORT_CROSSING_KM = 45;

/** Those networks that are the largest on some piece of land, largest first. */
export function mainNetworks(roads: Road[], landAt: (point: Point) => object | null): Road[][] {
  const served = new Set<object>();
  return networksOf(roads)
    .sort((a, b) => b.length - a.length)
    .filter((network) => {
      const before = served.size;
      for (const land of network.flatMap(endsOf).map(landAt)) if (land) served.add(land);
      return served.size > before;
    });
}

/** Near islands, such as Wight, get the ferry that Natural Earth leaves out. */
export const withIslandFerries = ([mainland = [], ...islands]: Road[][]) => [
  ...mainland,
  ...islands.flatMap((island) => [...island, ...ferryBetween(island, mainland)]),
];

function ferryBetween(island: Road[], mainland: Road[]): Road[] {
  const [ports = [], farPorts = []] = [island, mainland].map((roads) =>
    roads.filter(({ kind }) => kind !== 'ferry').flatMap(endsOf),
  );
  const crossings = ports.flatMap((from) =>
    farPorts.filter((to) => distanceKm(from, to) < SHORT_CROSSING_KM).map((to) => ({ from, to })),
  );
  const shortest = minBy(crossings, ({ from, to }) => distanceKm(from, to));
  return shortest ? [{ kind: 'ferry', customs: false, points: [shortest.from, shortest.to] }] : [];
}

function networksOf(roads: Road[]): Road[][] {
  const ends = roads.flatMap((road) =>
    endsOf(road).map((end) => ({ road, key: junctionKey(end) })),
  );
  const meeting = groupBy(ends, ({ key }) => key);
  const unvisited = new Set(roads);
  const networks: Road[][] = [];
  for (const first of unvisited) {
    const network = new Set([first]);
    for (const road of network) {
      unvisited.delete(road);
      for (const end of endsOf(road))
        meeting[junctionKey(end)]?.forEach((next) => network.add(next.road));
    }
    networks.push([...network]);
  }
  return networks;
}
