import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { Chips } from '../../../../components/ui/Chips';
import { useRead } from '../../../../store/queries';
import { useBuilderText } from '../../text';

interface Props {
  /** The depot that the parcels are taken to; null takes them to their recipients. */
  value: string | null;
  onChange(depotId: string | null): void;
}

export function DestinationChips(props: Props) {
  const t = useBuilderText();
  const depots = useRead(depotsApi.list, {}).data;
  if (!depots?.length) return null;
  const options = [
    { value: null, label: t('doorToDoor') },
    ...depots.map(({ id, name }) => ({ value: id, label: t('toDepot', { name }) })),
  ];
  return <Chips tabs label={t('destination')} options={options} {...props} />;
}
