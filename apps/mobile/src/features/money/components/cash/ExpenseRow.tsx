import { expensesApi, type Expense } from '@drumbun/shared/contracts/expenses';
import { useState } from 'react';
import { Confirm } from '../../../../components/ui/Confirm';
import { ListRow } from '../../../../components/ui/List';
import { Text } from '../../../../components/ui/Text';
import { useCommonText } from '../../../../i18n/common';
import { dotted } from '../../../../i18n/dotted';
import { useFormat } from '../../../../i18n/useFormat';
import { useOfflineWork } from '../../../../store/offline';
import { useSend } from '../../../../store/queries';
import { useUser } from '../../../../store/session';
import { useCashText } from '../../text/cash';

export function ExpenseRow({ expense }: { expense: Expense }) {
  const t = useCashText();
  const common = useCommonText();
  const format = useFormat();
  const send = useSend();
  const [removing, setRemoving] = useState(false);
  const { keeper } = useOfflineWork();
  const isDriver = useUser().role === 'driver';
  const { id, amount, currency } = expense;

  async function remove() {
    await send(expensesApi.remove, { params: { id } });
    // A driver's screens are drawn from the phone's copy.
    if (isDriver) await keeper.refresh();
  }

  return (
    <>
      <ListRow
        title={t(`expense.${expense.kind}`)}
        subtitle={dotted([format.dateTime(expense.at), expense.note])}
        trailing={<Text variant="strong">{format.money(-amount, currency)}</Text>}
        onPress={expense.handedOver ? undefined : () => setRemoving(true)}
      />
      {removing && (
        <Confirm
          title={t('strikeTitle')}
          body={t('strikeBody', { amount: format.money(amount, currency) })}
          confirmLabel={common('remove')}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
