import type { MapLine } from '@drumbun/mobile/src/services/map';
import { colors } from '@drumbun/mobile/src/theme/theme';
import * as L from 'leaflet';
import { useEffect } from 'react';

export function LeafletLines({ map, lines }: { map: L.Map; lines: MapLine[] }) {
  useEffect(() => {
    const casings = L.polyline(
      lines.map((line) => line.points),
      { color: colors.surface, weight: 8, interactive: false },
    );
    const strokes = lines.map(({ points, color, dashed }) =>
      L.polyline(points, { color, weight: 4, dashArray: dashed ? '1 8' : '', interactive: false }),
    );
    const layer = L.layerGroup([casings, ...strokes]).addTo(map);
    return () => void layer.remove();
  }, [map, lines]);
  return null;
}
