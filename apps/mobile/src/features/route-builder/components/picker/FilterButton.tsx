import type { Order } from '@drumbun/shared/contracts/order';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { Button } from '../../../../components/ui/Button';
import { ChipsField } from '../../../../components/ui/ChipsField';
import { Sheet } from '../../../../components/ui/Sheet';
import { useCommonText } from '../../../../i18n/common';
import { useCountryName } from '../../../../i18n/countries';
import { useHolderName } from '../../hooks/useHolderName';
import { FACET_NAMES, FACETS, type Facet, type OrderFilter } from '../../model/orderFilter';
import { useBuilderText } from '../../text';

interface Props {
  orders: Order[];
  filter: OrderFilter;
  onChange(filter: OrderFilter): void;
}

export function FilterButton(props: Props) {
  const t = useBuilderText();
  const [open, setOpen] = useState(false);
  const active = Object.values(props.filter).filter(Boolean).length;
  return (
    <>
      <Button
        icon={ListFilter}
        iconOnly={active === 0}
        tone={active > 0 ? 'calm' : 'quiet'}
        label={active > 0 ? `${t('filters')} ${active}` : t('filters')}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function FilterSheet({ orders, filter, onChange, onClose }: Props & { onClose(): void }) {
  const t = useBuilderText();
  const common = useCommonText();
  const holderName = useHolderName();
  const countryName = useCountryName();

  function optionsFor(facet: Facet) {
    const options = new Map<string, { value: string; label: string; detail: number }>();
    for (const order of orders) {
      const value = FACETS[facet](order);
      const label = facet === 'holder' ? holderName(order) : countryName(value);
      options.set(value, { value, label, detail: (options.get(value)?.detail ?? 0) + 1 });
    }
    return [...options.values()].sort((a, b) => b.detail - a.detail);
  }

  return (
    <Sheet
      title={t('filters')}
      onClose={onClose}
      footer={<Button main label={common('done')} onPress={onClose} />}
    >
      {FACET_NAMES.map((facet) => (
        <ChipsField
          key={facet}
          label={t(`filter.${facet}`)}
          options={[{ value: undefined, label: t('any') }, ...optionsFor(facet)]}
          value={filter[facet]}
          onChange={(value) => onChange({ ...filter, [facet]: value })}
        />
      ))}
    </Sheet>
  );
}
