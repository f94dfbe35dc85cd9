import { expensesApi, type Expense } from '@drumbun/shared/contracts/expenses';
import { useState } from 'react';
import { Confirm } from '../../../../components/ui/Confirm';
import { ListRow } from '../../../../components/ui/List';
import { Text } from '../../../../components/ui/Text';
import { useCommonText } from '../../../../i18n/common';
import { dotted } from '../../../../i18n/dotted';
import { useFormat } from '../../../../i18n/useFormat';
import { useSend } from '../../../../store/queries';
import { useCashText } from '../../text/cash';

export function ExpenseRow({ expense }: { expense: Expense }) {
  const t = useCashText();
  const common = useCommonText();
  const format = useFormat();
  const send = useSend();
  const [removing, setRemoving] = useState(false);
  const { id, amount, currency } = expense;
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
          onConfirm={() => send(expensesApi.remove, { params: { id } })}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
