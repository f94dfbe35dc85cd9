import { placesApi, type Locality } from '@drumbun/shared/contracts/places';
import { useRead } from '../store/queries';
import { SuggestField, useTyping } from './ui/SuggestField';
import type { TextFieldProps } from './ui/TextField';

const SHOWN = 5;

interface Props extends TextFieldProps {
  /** Without one, every country's localities are suggested. */
  country?: string;
  onChoose(locality: Locality): void;
}

/** A town or village, suggested as it is typed. */
export function LocalityField({ country, onChoose, ...field }: Props) {
  const typing = useTyping();
  const q = typing.settled;
  const { data = [] } = useRead(placesApi.suggest, q.length > 1 ? { query: { q, country } } : null);
  const suggestions = data.slice(0, SHOWN).map((locality) => ({
    title: [locality.name, locality.county, !country && locality.country]
      .filter(Boolean)
      .join(', '),
    choose() {
      field.onChange(locality.name);
      onChoose(locality);
    },
  }));
  return <SuggestField {...field} typing={typing} suggestions={suggestions} />;
}
