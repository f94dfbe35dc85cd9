import { MainRoads } from '@drumbun/roads/main-roads/main-roads';
import type { Point } from '@drumbun/roads/types';

const roads = new MainRoads();

export const matrix = (points: Point[]) => roads.matrix(points);
export const legs = (points: Point[]) => roads.legs(points);
