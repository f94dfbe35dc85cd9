import { depotsApi } from '@drumbun/shared/contracts/fleet';
import type { Order } from '@drumbun/shared/contracts/order';
import { useRead } from '../../../store/queries';
import { useBuilderText } from '../text';

/** Says where an order's parcel is now. */
export function useHolderName() {
  const t = useBuilderText();
  const depots = useRead(depotsApi.list, {}).data;
  return ({ holder }: Order) =>
    depots?.find(({ id }) => id === holder.id)?.name ?? t(`holder.${holder.kind}`);
}
