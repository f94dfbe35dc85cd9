import type { Point } from '@drumbun/shared/contracts/common';
import { placesApi } from '@drumbun/shared/contracts/places';
import { readPoint } from '@drumbun/shared/rules/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useRead } from '../../store/queries';
import { List, ListRow } from '../ui/List';
import { TextField } from '../ui/TextField';
import { useMapText } from './text';

const MOST_OFFERED = 4;
const LONGEST_NAME = 60;
const LIKE_A_POSTCODE = /^(?=.*\d)[\w -]{3,10}$/;

/** Finds a point by locality, postcode, coordinates or map link. */
export function PointSearch({ error, onFound }: { error?: string; onFound(point: Point): void }) {
  const t = useMapText();
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState('');
  const isPostcode = LIKE_A_POSTCODE.test(asked);
  const isName = !isPostcode && asked.length > 1 && asked.length <= LONGEST_NAME;
  const place = useRead(placesApi.locate, isPostcode ? { body: { postcode: asked } } : null).data
    ?.place;
  const localities = useRead(placesApi.suggest, isName ? { query: { q: asked } } : null).latest;
  const offers = place ? [{ ...place, name: place.town }] : (isName && localities) || [];

  function type(text: string) {
    const point = readPoint(text);
    setTyped(text);
    setAsked(point ? '' : text.trim());
    if (point) onFound(point);
  }

  function choose({ name, lat, lon }: Point & { name: string }) {
    setTyped(name);
    setAsked('');
    onFound({ lat, lon });
  }

  return (
    <>
      <TextField
        label={t('find')}
        hint={t('findHint')}
        error={error}
        autoCorrect={false}
        value={typed}
        onChange={type}
        onSubmitEditing={() => offers[0] && choose(offers[0])}
      />
      {offers.length > 0 && (
        <List>
          {offers.slice(0, MOST_OFFERED).map((offer) => (
            <ListRow
              key={`${offer.lat},${offer.lon}`}
              icon={MapPin}
              title={offer.name}
              subtitle={[offer.county, offer.country].filter(Boolean).join(', ')}
              onPress={() => choose(offer)}
            />
          ))}
        </List>
      )}
    </>
  );
}
