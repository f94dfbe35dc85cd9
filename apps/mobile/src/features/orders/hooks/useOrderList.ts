import { homeTab, ordersApi, type HomeTab } from '@drumbun/shared/contracts/orders';
import { useEffect, useState } from 'react';
import { useSettled } from '../../../hooks/useSettled';
import { useAddressState } from '../../../navigation/useAddressState';
import { useReadPages } from '../../../store/queries';

export function useOrderList() {
  const [address, setAddress] = useAddressState<'tab' | 'q'>();
  const tab = homeTab.safeParse(address.tab).data ?? 'pickup';
  const [search, setSearch] = useState(address.q ?? '');
  const settled = useSettled(search.trim());
  const q = search && settled;
  const orders = useReadPages(ordersApi.list, { query: q ? { q } : { tab } });

  useEffect(() => setAddress({ q: q || undefined }), [q, setAddress]);
  // Coming back to the plain address, as after saving an order, ends the search.
  const [addressed, setAddressed] = useState(address.q);
  if (addressed !== address.q) {
    setAddressed(address.q);
    if (!address.q && q) setSearch('');
  }

  return {
    orders,
    /** None while searching, since a search covers them all. */
    tab: q ? null : tab,
    search,
    setSearch,
    openTab(next: HomeTab) {
      setSearch('');
      setAddress({ tab: next });
    },
  };
}

export type OrderListState = ReturnType<typeof useOrderList>;
