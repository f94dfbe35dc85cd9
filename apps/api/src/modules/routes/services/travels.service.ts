import type { Point } from '@drumbun/shared/contracts/common';
import { Injectable } from '@nestjs/common';
import { compact, round, zipWith } from 'es-toolkit';
import { Log } from '../../../common/log.ts';
import { RoadNetwork } from '../../../common/road-network.ts';
import { waypointsOf, withTravels } from '../../../domain/routes/legs.calculator.ts';
import type { RouteState } from '../../../domain/routes/route-state.ts';
import { guessTravel, travelKey, type Travel } from '../../../domain/routes/travel.ts';

const knownTravels = ({ stops, endTravel }: RouteState) =>
  new Map(
    compact([...stops.map(({ travel }) => travel), endTravel]).map((each) => [each.key, each]),
  );

@Injectable()
export class TravelsService {
  constructor(
    private readonly roads: RoadNetwork,
    private readonly log: Log,
  ) {}

  /** Asks the roads only for the legs that the route did not have before. */
  async measured(route: RouteState, known = knownTravels(route)): Promise<RouteState> {
    const searches: Promise<unknown>[] = [];
    const measured = withTravels(route, (from, to) => {
      const key = travelKey(from, to);
      if (!known.has(key)) searches.push(this.between(from, to).then((it) => known.set(key, it)));
      return known.get(key) ?? guessTravel(from, to);
    });
    await Promise.all(searches);
    // A stop that proves unreachable is passed over, which makes for a further new leg.
    return searches.length > 0 ? this.measured(route, known) : measured;
  }

  /** For a route whose order is about to change. */
  guessed(route: RouteState): RouteState {
    const known = knownTravels(route);
    return withTravels(
      route,
      (from, to) => known.get(travelKey(from, to)) ?? guessTravel(from, to),
    );
  }

  /** An estimate if the road network fails, so that no driver's work depends on it. */
  async between(from: Point, to: Point): Promise<Travel> {
    const [leg] = await this.roads.legs([from, to]).catch((error: unknown) => {
      this.log.fault('road search', error);
      return [];
    });
    if (!leg) return guessTravel(from, to);
    return {
      key: travelKey(from, to),
      km: round(leg.km, 1),
      segments: leg.segments.map(({ kind, minutes }) => ({ kind, minutes: Math.round(minutes) })),
      estimated: leg.estimated,
      unreachable: leg.unreachable,
    };
  }

  async lineOf(route: RouteState) {
    const waypoints = waypointsOf(route);
    const legs = await this.roads.legs([route.depot, ...waypoints.map(({ point }) => point)]);
    return zipWith(waypoints, legs, ({ stopId }, { estimated, shape }) => ({
      stopId,
      estimated,
      points: shape,
    }));
  }
}
