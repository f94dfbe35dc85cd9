import type { MapServices } from '@drumbun/mobile/src/services/map';

export const mapServices: MapServices = {};
