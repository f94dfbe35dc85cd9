import { ordersApi, type HomeTab } from '@drumbun/shared/contracts/orders';
import { useState } from 'react';
import { useSettled } from '../../../hooks/useSettled';
import { useReadPages } from '../../../store/queries';

export function useOrderList() {
  const [tab, setTab] = useState<HomeTab>('pickup');
  const [search, setSearch] = useState('');
  const settled = useSettled(search.trim());
  const q = search && settled;
  const orders = useReadPages(ordersApi.list, { query: q ? { q } : { tab } });

  return {
    orders,
    /** None while searching, since a search covers them all. */
    tab: q ? null : tab,
    search,
    setSearch,
    openTab(next: HomeTab) {
      setSearch('');
      setTab(next);
    },
  };
}

export type OrderListState = ReturnType<typeof useOrderList>;
