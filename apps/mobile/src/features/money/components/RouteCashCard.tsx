import { cashApi } from '@drumbun/shared/contracts/cash';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { useUser } from '../../../store/session';
import { useCashText } from '../text/cash';
import { CountButton } from './cash/CountButton';
import { DifferencePill } from './cash/DifferencePill';
import { ExpenseRow } from './cash/ExpenseRow';
import { HeldLines } from './cash/HeldLines';

export function RouteCashCard({ routeId, title }: { routeId: string; title?: string }) {
  const t = useCashText();
  const format = useFormat();
  const isOffice = useUser().role !== 'driver';
  const cash = useRead(cashApi.ofRoute, { params: { id: routeId } });

  return (
    <Card title={title ?? t('title')}>
      <Loaded query={cash}>
        {({ held, handovers, expenses }) => (
          <>
            {held.length + handovers.length === 0 && <Text muted>{t('none')}</Text>}
            <HeldLines
              label={t(isOffice ? 'withDriver' : 'inMyBag')}
              held={held}
              filter={{ routeId }}
            />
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
            {isOffice && held.length > 0 && <CountButton routeId={routeId} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
