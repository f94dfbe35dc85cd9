import type { Terminus } from '@drumbun/shared/contracts/route';

/** Where a route starts or ends, with what the gazetteer knows of the place. */
export interface Terminal extends Terminus {
  town: string | null;
  country: string | null;
  timeZone: string;
}

/** The road between two points, before any waiting or resting is laid over it. */
export interface Travel {
  /** Names its two ends; null for a stopgap, which is never reused. */
  key: string | null;
  km: number;
  segments: { kind: 'drive' | 'ferry'; minutes: number }[];
  estimated: boolean;
  unreachable: boolean;
}
