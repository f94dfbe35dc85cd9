import { ledgerApi, type ExpenseFilter } from '@drumbun/shared/contracts/ledger';
import { router } from 'expo-router';
import { List, ListRow } from '../../../../components/ui/List';
import { Loaded } from '../../../../components/ui/Loaded';
import { Text } from '../../../../components/ui/Text';
import { dotted } from '../../../../i18n/dotted';
import { useFormat } from '../../../../i18n/useFormat';
import { useReadPages } from '../../../../store/queries';
import { useCashText } from '../../text/cash';
import { ShowMore } from '../figures/ShowMore';

export function ExpenseList({ filter, onLeave }: { filter: ExpenseFilter; onLeave(): void }) {
  const t = useCashText();
  const format = useFormat();
  const expenses = useReadPages(ledgerApi.expenses, { query: filter });

  function openRoute(routeId: string) {
    onLeave();
    router.push(`/routes/${routeId}/history`);
  }

  return (
    <>
      <Loaded query={expenses}>
        {({ items }) => (
          <List>
            {items.map(({ id, kind, note, amount, currency, ...expense }) => (
              <ListRow
                key={id}
                title={dotted([t(`expense.${kind}`), note])}
                subtitle={`${expense.driverName} · ${format.dateTime(expense.at)}`}
                trailing={<Text variant="strong">{format.money(amount, currency)}</Text>}
                onPress={() => openRoute(expense.routeId)}
              />
            ))}
          </List>
        )}
      </Loaded>
      <ShowMore {...expenses} />
    </>
  );
}
