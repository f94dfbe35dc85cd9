import { ledgerApi, type LedgerFilter } from '@drumbun/shared/contracts/ledger';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { List } from '../../../../components/ui/List';
import { Loaded } from '../../../../components/ui/Loaded';
import { useReadPages } from '../../../../store/queries';
import { ShowMore } from '../figures/ShowMore';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';

interface Props {
  filter: LedgerFilter;
  empty: ReactNode;
  /** Called before going to a payment's order. */
  onLeave?(): void;
}

const PARTS: Record<string, 'carriage' | 'cod'> = {
  carriage: 'carriage',
  cod: 'cod',
  awaiting_payout: 'cod',
};

export function Ledger({ filter, empty, onLeave }: Props) {
  const ledger = useReadPages(ledgerApi.payments, { query: filter });
  const [openId, setOpenId] = useState<string>();
  const open = ledger.data?.items.find(({ id }) => id === openId);

  function openOrder(orderId: string) {
    setOpenId(undefined);
    onLeave?.();
    router.push(`/orders/${orderId}`);
  }

  return (
    <>
      <Loaded query={ledger}>
        {({ items }) =>
          items.length === 0 ? (
            empty
          ) : (
            <List>
              {items.map((entry) => (
                <PaymentRow
                  key={entry.id}
                  title={`${entry.awb} · ${entry.payerName}`}
                  payment={entry}
                  part={filter.only && PARTS[filter.only]}
                  onPress={() => setOpenId(entry.id)}
                />
              ))}
            </List>
          )
        }
      </Loaded>
      <ShowMore {...ledger} />
      {open && (
        <PaymentSheet
          entry={open}
          onOpenOrder={() => openOrder(open.orderId)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
