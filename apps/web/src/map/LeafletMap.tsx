import { useMapText } from '@drumbun/mobile/src/components/map/text';
import type { MapBounds, MapSurfaceProps } from '@drumbun/mobile/src/services/map';
import { useServices } from '@drumbun/mobile/src/services/Services';
import { BASE_MAP_TILES, MAX_TILE_ZOOM } from '@drumbun/shared/contracts/places';
import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toLatLng, toPoint } from './coordinates';
import { LeafletLines } from './LeafletLines';
import { LeafletMarker } from './LeafletMarker';
import './map.css';

const CREDITS = 'Natural Earth, GeoNames, © OpenStreetMap';

export default function LeafletMap(props: MapSurfaceProps) {
  const { markers, lines, bounds, padding } = props;
  const t = useMapText();
  const tiles = useServices().api.url + BASE_MAP_TILES;
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  // A screen beneath another has no size, and nothing can be fitted into it.
  const [hasSize, setHasSize] = useState(false);
  const shown = useRef<MapBounds>(null);

  const reportZoom = useEffectEvent((zoom: number) => props.onZoom(zoom));
  const reportPress = useEffectEvent((at: L.LatLng) => props.onPress?.(toPoint(at)));
  const show = useEffectEvent((on: L.Map, next: MapBounds) => {
    if (shown.current === next) return;
    shown.current = next;
    on.fitBounds([toLatLng(next.southWest), toLatLng(next.northEast)], {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: false,
    });
  });

  useEffect(() => {
    const element = frame.current;
    if (!element) return;
    const moves = !matchMedia('(prefers-reduced-motion: reduce)').matches;
    const created = L.map(element, {
      minZoom: 3,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: moves,
      fadeAnimation: moves,
      inertia: moves,
    })
      .addLayer(L.tileLayer(tiles, { maxZoom: MAX_TILE_ZOOM, attribution: CREDITS }))
      .addControl(L.control.attribution({ prefix: false, position: 'topleft' }))
      .addControl(
        L.control.zoom({
          position: 'topright',
          zoomInTitle: t('zoomIn'),
          zoomOutTitle: t('zoomOut'),
        }),
      );
    created.on('zoomend', () => reportZoom(created.getZoom()));
    created.on('click', ({ latlng }) => reportPress(latlng));

    const sizes = new ResizeObserver(() => {
      if (element.clientWidth > 0) created.invalidateSize();
      setHasSize(element.clientWidth > 0);
    });
    sizes.observe(element);
    shown.current = null;
    setMap(created);
    return () => {
      sizes.disconnect();
      created.remove();
    };
  }, [t, tiles]);

  useEffect(() => {
    if (map && hasSize) show(map, bounds);
  }, [map, hasSize, bounds]);

  return (
    <>
      <div ref={frame} role="region" aria-label={t('map')} className="drumbun-map" />
      {map && <LeafletLines map={map} lines={lines} />}
      {map && markers.map((marker) => <LeafletMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}
