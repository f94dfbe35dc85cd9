import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { CurrencyField } from '../../../components/CurrencyField';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { Checkbox } from '../../../components/ui/Checkbox';
import { ChipsField } from '../../../components/ui/ChipsField';
import { NumberField } from '../../../components/ui/NumberField';
import { TextField } from '../../../components/ui/TextField';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useOptions } from '../../../i18n/useOptions';
import { useOfficePayment } from '../hooks/useOfficePayment';
import { useMoneyText } from '../text/overview';
import { usePaymentText } from '../text/payments';

export function OfficePaymentSheet({ order, onClose }: { order: OrderDetail; onClose(): void }) {
  const t = usePaymentText();
  const money = useMoneyText();
  const common = useCommonText();
  const format = useFormat();
  const { form, owed, isFree, isForeign, mustConfirm, choosePayer } = useOfficePayment(
    order,
    onClose,
  );

  const { methods, sides } = useOptions();
  const drivers = order.routes.flatMap(({ id, number, driverName }) =>
    driverName ? { value: id, label: driverName, detail: common('routeNumber', { number }) } : [],
  );
  const takers = [{ value: null, label: money('office') }, ...drivers];
  const confirmation = isForeign
    ? t('otherCurrency')
    : t('aboveOwed', { owed: format.money(owed, order.currency) });

  return (
    <FormSheet title={t('record')} form={form} onClose={onClose}>
      <Bound form={form} name="paidBy">
        {({ value }) => (
          <ChipsField label={t('paidBy')} options={sides} value={value} onChange={choosePayer} />
        )}
      </Bound>
      <Bound form={form} name="method">
        {(field) => <ChipsField {...field} label={t('method')} options={methods} />}
      </Bound>
      <Bound form={form} name="amount">
        {(field) => (
          <NumberField
            {...field}
            label={isFree ? `${t('waived')} (${order.currency})` : t('amount')}
            onSubmitEditing={form.submit}
          />
        )}
      </Bound>
      {!isFree && (
        <Bound form={form} name="currency">
          {(field) => <CurrencyField {...field} />}
        </Bound>
      )}
      {isForeign && (
        <Bound form={form} name="covers">
          {(field) => (
            <NumberField
              {...field}
              label={t('covers', { currency: order.currency })}
              hint={t('coversHint')}
            />
          )}
        </Bound>
      )}
      {mustConfirm && (
        <Bound form={form} name="confirmed">
          {(field) => <Checkbox {...field} label={confirmation} />}
        </Bound>
      )}
      {drivers.length > 0 && (
        <Bound form={form} name="routeId">
          {(field) => (
            <ChipsField<string | null> {...field} label={t('takenBy')} options={takers} />
          )}
        </Bound>
      )}
      <Bound form={form} name="note">
        {(field) => <TextField {...field} label={t('note')} onSubmitEditing={form.submit} />}
      </Bound>
    </FormSheet>
  );
}
