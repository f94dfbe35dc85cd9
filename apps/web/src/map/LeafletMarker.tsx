import type { MapMarker } from '@drumbun/mobile/src/services/map';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { toPoint } from './coordinates';

// Leaflet stacks markers by their height on the screen, in pixels; a layer must outrank that.
const LAYER_STEP = 10_000;

/** Leaflet positions an empty element, and React draws the app's own mark into it. */
export function LeafletMarker(props: MapMarker & { map: L.Map }) {
  const { map, lat, lon, layer, title, mark } = props;
  const [holder] = useState(() => L.DomUtil.create('div', 'drumbun-mark'));
  const draggable = !!props.onMove;
  const pressable = !!props.onPress;
  const press = useEffectEvent(() => props.onPress?.());
  const move = useEffectEvent((to: L.LatLng) => props.onMove?.(toPoint(to)));

  useEffect(() => {
    const marker = L.marker([lat, lon], {
      icon: L.divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      zIndexOffset: layer * LAYER_STEP,
      interactive: pressable || draggable,
      keyboard: false,
      autoPan: true,
      draggable,
    }).addTo(map);
    marker.on('click', () => press());
    marker.on('dragend', () => {
      move(marker.getLatLng());
      // The screen decides whether the marker has moved.
      marker.setLatLng([lat, lon]);
    });
    return () => void marker.remove();
  }, [map, holder, lat, lon, layer, draggable, pressable]);

  return createPortal(
    pressable ? (
      <button type="button" aria-label={title} title={title}>
        {mark}
      </button>
    ) : (
      <div role="img" aria-label={title} title={title}>
        {mark}
      </div>
    ),
    holder,
  );
}
