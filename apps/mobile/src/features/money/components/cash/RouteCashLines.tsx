import type { RouteCash } from '@drumbun/shared/contracts/cash';
import { List, ListRow } from '../../../../components/ui/List';
import { useFormat } from '../../../../i18n/useFormat';
import { useCashText } from '../../text/cash';
import { DifferencePill } from './DifferencePill';
import { ExpenseRow } from './ExpenseRow';
import { HeldLines } from './HeldLines';

interface Props extends Partial<RouteCash> {
  routeId: string;
  heldLabel: string;
}

export function RouteCashLines(props: Props) {
  const { routeId, heldLabel, held = [], expenses = [], handovers = [] } = props;
  const t = useCashText();
  const format = useFormat();
  return (
    <>
      <HeldLines label={heldLabel} held={held} filter={{ routeId }} />
      {expenses.length + handovers.length > 0 && (
        <List>
          {expenses.map((expense) => (
            <ExpenseRow key={expense.id} expense={expense} />
          ))}
          {handovers.map(({ id, currency, counted, expected, difference, ...count }) => (
            <ListRow
              key={id}
              title={t('handedOver', {
                counted: format.money(counted, currency),
                expected: format.money(expected, currency),
              })}
              subtitle={`${count.countedByName} · ${format.dateTime(count.at)}`}
              trailing={<DifferencePill amount={difference} currency={currency} />}
            />
          ))}
        </List>
      )}
    </>
  );
}
