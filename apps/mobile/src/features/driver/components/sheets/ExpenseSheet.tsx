import { expenseFields, expenseKind } from '@drumbun/shared/contracts/expenses';
import { CurrencyField } from '../../../../components/CurrencyField';
import { Bound } from '../../../../components/form/Bound';
import { FormSheet } from '../../../../components/form/FormSheet';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { Chips } from '../../../../components/ui/Chips';
import { NumberField } from '../../../../components/ui/NumberField';
import { TextField } from '../../../../components/ui/TextField';
import { useFormat } from '../../../../i18n/useFormat';
import { newId } from '../../../../services/newId';
import { useEnqueue } from '../../../../store/queue';
import { useCashText } from '../../../money/text/cash';
import { tapTime } from '../../model/items';
import { useRouteText } from '../../text/route';
import { useVisitText } from '../../text/visit';

export function ExpenseSheet({ routeId, onClose }: { routeId: string; onClose(): void }) {
  const t = useRouteText();
  const visitText = useVisitText();
  const cashText = useCashText();
  const format = useFormat();
  const enqueue = useEnqueue();
  const kinds = expenseKind.options.map((value) => ({
    value,
    label: cashText(`expense.${value}`),
  }));

  // No currency is chosen at first: on a trip through three, a default would often be wrong.
  const form = useSchemaForm(expenseFields, { kind: 'fuel', note: '' }, async (fields) => {
    const about = cashText(`expense.${fields.kind}`);
    const body = { ...fields, id: newId(), routeId, at: tapTime() };
    await enqueue(
      [{ kind: 'expense', about, request: { body } }],
      `${about} · ${format.money(fields.amount, fields.currency)}`,
    );
    onClose();
  });

  return (
    <FormSheet title={t('expense')} form={form} onClose={onClose}>
      <Bound form={form} name="kind">
        {(field) => <Chips {...field} label={t('expenseKind')} options={kinds} />}
      </Bound>
      <Bound form={form} name="amount">
        {(field) => <NumberField {...field} label={visitText('amount')} hint={t('expenseHint')} />}
      </Bound>
      <Bound form={form} name="currency">
        {(field) => <CurrencyField {...field} />}
      </Bound>
      <Bound form={form} name="note">
        {(field) => <TextField {...field} label={visitText('note')} />}
      </Bound>
    </FormSheet>
  );
}
