import type { Point } from '@drumbun/shared/contracts/common';
import type { Locality } from '@drumbun/shared/contracts/places';
import { PlaceLine } from '../../../components/PlaceLine';
import { Banner } from '../../../components/ui/Banner';
import { ChipsField } from '../../../components/ui/ChipsField';
import { useLocated } from '../hooks/useLocated';
import { useOrderFormText } from '../text';

interface Props extends ReturnType<typeof useLocated> {
  onChoose(locality: Locality): void;
  onPin(point: Point): void;
}

export function PlaceFound({ place, candidates, notFound, onChoose, onPin }: Props) {
  const t = useOrderFormText();
  if (place) return <PlaceLine place={place} />;
  if (candidates.length === 0) return notFound && <Banner tone="warning" text={t('unlocated')} />;

  // Two villages of one name in one county can be told apart only by where they are.
  const sharesCounty = (one: Locality) =>
    candidates.some((other) => other !== one && other.county === one.county);
  const options = candidates.map((value) => ({
    value,
    label: [value.name, value.county].filter(Boolean).join(', '),
    detail: sharesCounty(value) ? `${value.lat.toFixed(2)}, ${value.lon.toFixed(2)}` : undefined,
  }));

  function choose(locality: Locality) {
    onChoose(locality);
    if (sharesCounty(locality)) onPin({ lat: locality.lat, lon: locality.lon });
  }

  return <ChipsField label={t('whichOne')} options={options} value={null} onChange={choose} />;
}
