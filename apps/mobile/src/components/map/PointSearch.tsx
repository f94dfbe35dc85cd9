import type { Point } from '@drumbun/shared/contracts/common';
import { placesApi } from '@drumbun/shared/contracts/places';
import { readPoint } from '@drumbun/shared/rules/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSettled } from '../../hooks/useSettled';
import { useRead } from '../../store/queries';
import { LocalityField } from '../LocalityField';
import { useMapText } from './text';

const LIKE_A_POSTCODE = /^(?=.*\d)[\w -]{3,10}$/;

/** Finds a point by locality, postcode, coordinates or map link. */
export function PointSearch({ error, onFound }: { error?: string; onFound(point: Point): void }) {
  const t = useMapText();
  const [typed, setTyped] = useState('');
  const postcode = useSettled(typed.trim());
  const request = LIKE_A_POSTCODE.test(postcode) ? { body: { postcode } } : null;
  const place = useRead(placesApi.locate, request).data?.place;

  const find = ({ lat, lon }: Point) => onFound({ lat, lon });
  const findPlace = useEffectEvent(find);
  useEffect(() => {
    if (place) findPlace(place);
  }, [place]);

  function type(text: string) {
    const point = readPoint(text);
    setTyped(text);
    if (point) find(point);
  }

  return (
    <LocalityField
      label={t('find')}
      hint={t('findHint')}
      error={error}
      value={typed}
      onChange={type}
      onChoose={find}
    />
  );
}
