import type { Point } from '@drumbun/shared/contracts/common';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/theme';
import { Column } from '../ui/Layout';
import { PinMap } from './PinMap';
import type { Pin } from './pins';
import { PointSearch } from './PointSearch';
import { useMapText } from './text';

interface Props {
  value: Point | null;
  onChange(point: Point): void;
  error?: string;
}

/** A spot on the map: searched for, tapped or dragged to. */
export function PointField({ value, onChange, error }: Props) {
  const t = useMapText();
  const [searches, setSearches] = useState(0);
  const look = { id: 'chosen', shape: 'target', color: colors.primaryDark } as const;
  const pins: Pin[] = value ? [{ ...value, ...look, title: t('chosen'), onMove: onChange }] : [];

  function goTo(point: Point) {
    onChange(point);
    setSearches((count) => count + 1);
  }

  return (
    <Column>
      <PointSearch error={error} onFound={goTo} />
      <View style={styles.map}>
        <PinMap pins={pins} focus={{ key: String(searches) }} onPress={onChange} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 280, overflow: 'hidden', borderRadius: radius.md },
});
