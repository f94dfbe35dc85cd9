import type { Tile } from '@drumbun/shared/contracts/places';
import polyline from '@mapbox/polyline';
import type { Actor } from '@valhallajs/valhallajs';
import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Point, Segment } from '../types.ts';
import { valhallaConfig, type MatrixAlgorithm } from './valhalla-config.ts';

interface Trip {
  legs: { shape: string; maneuvers: { length: number; time: number; ferry?: boolean }[] }[];
}

/** Kilometres and seconds by source, then target; null where no street joins them. */
interface Table {
  distances: (number | null)[][];
  durations: (number | null)[][];
}

const BY_VAN = { costing: 'auto' };
const SHAPE_DECIMALS = 6;

// An actor serves one call at a time, on a thread of the pool that Node also reads files with.
const inTurn = pLimit(1);

function noWay(error: Error) {
  if (/No path could be found|No suitable edges/.test(error.message)) return undefined;
  throw error;
}

/** Valhalla's answers about one folder of tiles. Its native code loads on the first question. */
export class Valhalla {
  constructor(readonly folder: string) {}

  async covers(points: Point[]): Promise<boolean[]> {
    const found = await this.ask((actor) => actor.locate({ ...BY_VAN, locations: points }));
    return (found as { edges: unknown[] | null }[]).map(({ edges }) => !!edges?.length);
  }

  async table(sources: Point[], targets: Point[], algorithm: MatrixAlgorithm) {
    const query = { ...BY_VAN, sources, targets, verbose: false };
    const answer = await this.ask((actor) => actor.matrix(query), algorithm).catch(noWay);
    return answer?.sources_to_targets as Table | undefined;
  }

  async route(from: Point, to: Point) {
    const query = { ...BY_VAN, locations: [from, to], directions_type: 'maneuvers' };
    const answer = await this.ask((actor) => actor.route(query)).catch(noWay);
    const leg = (answer?.trip as Trip | undefined)?.legs[0];
    if (!leg) return undefined;
    return {
      line: polyline.decode(leg.shape, SHAPE_DECIMALS).map(([lat, lon]) => ({ lat, lon })),
      pieces: leg.maneuvers.map(({ ferry, length, time }): Segment => ({
        kind: ferry ? 'ferry' : 'drive',
        km: length,
        minutes: time / 60,
      })),
    };
  }

  /** The streets of one map tile, as a Mapbox vector tile. */
  vectorTile(tile: Tile) {
    return this.ask((actor) => actor.tile({ tile }));
  }

  private readonly actorFor = memoize(async (algorithm: MatrixAlgorithm) => {
    const { Actor } = await import('@valhallajs/valhallajs');
    return new Actor(valhallaConfig(this.folder, algorithm));
  });

  private ask<Answer>(
    call: (actor: Actor) => Promise<Answer>,
    algorithm: MatrixAlgorithm = 'costmatrix',
  ) {
    return inTurn(async () => call(await this.actorFor(algorithm))).catch(
      // Valhalla rejects with plain objects, which a log would not describe.
      (cause: { message: string }) => Promise.reject(new Error(cause.message, { cause })),
    );
  }
}
