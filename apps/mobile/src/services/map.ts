import type { Point } from '@drumbun/shared/contracts/common';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker extends Point {
  id: string;
  /** What a screen reader says. */
  title: string;
  /** Drawn centred on the point. */
  mark: ReactElement;
  /** Changes whenever `mark` looks different. */
  appearance: string;
  /** A higher one covers a lower one. */
  layer: number;
  onPress?(): void;
  /** Makes the marker draggable. */
  onMove?(point: Point): void;
}

export interface MapLine {
  id: string;
  points: [lat: number, lon: number][];
  color: string;
  dashed?: boolean;
}

export interface MapBounds {
  southWest: Point;
  northEast: Point;
}

export interface MapSurfaceProps {
  markers: MapMarker[];
  lines: MapLine[];
  /** The map moves to show each new object that it is given here. */
  bounds: MapBounds;
  /** Pixels at the edges that `bounds` must stay clear of. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** As web maps count it: at zoom z the world is 256 × 2^z pixels wide. */
  onZoom(zoom: number): void;
  onPress?(point: Point): void;
}

export interface MapServices {
  MapSurface: ComponentType<MapSurfaceProps>;
}
