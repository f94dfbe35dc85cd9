import type { Point } from '@drumbun/roads/types';
import { groupBy } from 'es-toolkit';
import { endsOf, junctionKey } from './junctions.ts';
import type { Line } from './natural-earth.ts';

/** The largest network on each piece of land. An address tied to a stray road could go nowhere. */
export function withoutStrays<Road extends Line>(
  roads: Road[],
  landAt: (point: Point) => object | null,
) {
  const served = new Set<object>();
  return networksOf(roads)
    .sort((a, b) => b.length - a.length)
    .filter((network) => {
      const before = served.size;
      for (const land of network.flatMap(endsOf).map(landAt)) if (land) served.add(land);
      return served.size > before;
    })
    .flat();
}

function networksOf<Road extends Line>(roads: Road[]): Road[][] {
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
