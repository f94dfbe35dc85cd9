import type { Point } from '@drumbun/shared/contracts/common';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarker as NativeMarker,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker, MapSurfaceProps } from '../map';

const MARK_DRAWN_MS = 500;

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lon: longitude });

export function GoogleMap({ markers, lines, bounds, padding, onZoom, onPress }: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const animated = !useReducedMotion();

  const show = useEffectEvent((corners: Point[]) =>
    map.current?.fitToCoordinates(corners.map(toLatLng), { animated }),
  );
  useEffect(() => {
    if (ready) show([bounds.southWest, bounds.northEast]);
  }, [bounds, ready]);

  async function reportZoom() {
    const camera = await map.current?.getCamera();
    if (camera?.zoom !== undefined) onZoom(camera.zoom);
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // Also keeps Google's logo above the sheet, as its terms require.
      mapPadding={ready ? padding : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={() => void reportZoom()}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
    >
      {lines.map(({ id, points, color, dashed }) => (
        <Polyline
          key={id}
          coordinates={points.map(([lat, lon]) => toLatLng({ lat, lon }))}
          strokeColor={color}
          strokeWidth={4}
          lineDashPattern={dashed ? [8, 8] : undefined}
        />
      ))}
      {markers.map((marker) => (
        <GoogleMarker key={marker.id + marker.appearance} {...marker} />
      ))}
    </MapView>
  );
}

function GoogleMarker({ title, mark, layer, onPress, onMove, ...point }: MapMarker) {
  // Google redraws a tracked marker on every frame, so tracking stops once it has been drawn.
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), MARK_DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);

  const marker = useRef<NativeMarker>(null);
  function drop(at: LatLng) {
    onMove?.(toPoint(at));
    // The screen decides whether the marker has moved.
    marker.current?.setCoordinates(toLatLng(point));
  }

  return (
    <Marker
      ref={marker}
      accessibilityLabel={title}
      coordinate={toLatLng(point)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={layer}
      tracksViewChanges={drawing}
      draggable={!!onMove}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => drop(nativeEvent.coordinate)}
    >
      {mark}
    </Marker>
  );
}
