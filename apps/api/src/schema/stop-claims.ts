import { and, inArray, isNull } from 'drizzle-orm';
import { stops } from './routes.ts';

/** A stop that is still to be made, and so keeps its order from other routes. */
export const isClaim = and(isNull(stops.voidedAt), inArray(stops.state, ['pending', 'arrived']));
