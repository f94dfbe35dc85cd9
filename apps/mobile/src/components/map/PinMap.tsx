import type { Point } from '@drumbun/shared/contracts/common';
import Scan from 'lucide-react-native/icons/scan';
import { Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapLine, MapMarker } from '../../services/map';
import { useServices } from '../../services/Services';
import { colors, radius, shadows, space } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Mark } from './Mark';
import { boundsOf, gather, isSpread, rangeLabel, type Pin } from './pins';
import { useMapText } from './text';

const MARGINS = { usual: 44, forNamedVans: 80 };
const NO_LINES: MapLine[] = [];
const LAYERS = { depot: 1, ring: 2, disc: 2, van: 3, target: 4 };

export interface PinMapProps {
  pins: Pin[];
  lines?: MapLine[];
  /** When `key` changes the map moves to `points`, or to every pin; otherwise it stays put. */
  focus: { key: string; points?: Point[] };
  /** Several ids when stops share a place. */
  onPinPress?(ids: string[]): void;
  onPress?(point: Point): void;
  /** Pixels that something else covers. */
  covered?: { top: number; bottom: number };
}

/** Fills its parent with the platform's map. */
export function PinMap({ pins, lines, focus, onPinPress, onPress, covered }: PinMapProps) {
  const t = useMapText();
  const { MapSurface } = useServices();
  const { top = 0, bottom = 0 } = covered ?? {};
  const [zoom, setZoom] = useState(4);
  const viewOf = (points: Point[]) => ({ key: focus.key, bounds: boundsOf(points) });
  const [view, setView] = useState(() => viewOf(focus.points ?? pins));
  if (view.key !== focus.key) setView(viewOf(focus.points ?? pins));

  const margin = pins.some(({ shape }) => shape === 'van') ? MARGINS.forNamedVans : MARGINS.usual;

  function markerOf(group: [Pin, ...Pin[]]): MapMarker {
    const [{ id, lat, lon, color, selected, ...first }] = group;
    const numbers = group.flatMap((pin) => pin.number ?? []);
    const alone = group.length === 1;
    const unnumbered = alone ? first.label : String(group.length);
    const label = numbers.length > 0 ? rangeLabel(numbers) : unnumbered;
    const shape = group.every((pin) => pin.shape === first.shape) ? first.shape : 'disc';
    const open = onPinPress && shape !== 'depot' && (() => onPinPress(group.map((pin) => pin.id)));
    return {
      id,
      lat,
      lon,
      title: alone ? first.title : `${first.title} +${group.length - 1}`,
      mark: <Mark raised shape={shape} color={color} label={label} selected={selected} />,
      appearance: [shape, color, label, selected].join(),
      layer: selected ? LAYERS.target : LAYERS[shape],
      onPress: isSpread(group) ? () => setView(viewOf(group)) : open || undefined,
      onMove: alone ? first.onMove : undefined,
    };
  }

  return (
    <View style={styles.map}>
      <Suspense>
        <MapSurface
          markers={gather(pins, zoom).map(markerOf)}
          lines={lines ?? NO_LINES}
          bounds={view.bounds}
          padding={{
            top: top + margin,
            right: margin,
            bottom: bottom + MARGINS.usual,
            left: margin,
          }}
          onZoom={setZoom}
          onPress={onPress}
        />
      </Suspense>
      <View style={[styles.control, { top: top + space.md }]}>
        <Button
          plain
          iconOnly
          icon={Scan}
          label={t('showAll')}
          onPress={() => setView(viewOf(pins))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceSoft },
  control: {
    ...shadows.floating,
    position: 'absolute',
    right: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
});
