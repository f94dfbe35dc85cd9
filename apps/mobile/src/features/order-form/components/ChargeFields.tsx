import type { Order } from '@drumbun/shared/contracts/order';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CurrencyField } from '../../../components/CurrencyField';
import { Bound } from '../../../components/form/Bound';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ChipsField } from '../../../components/ui/ChipsField';
import { Row } from '../../../components/ui/Layout';
import { NumberField } from '../../../components/ui/NumberField';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useOptions } from '../../../i18n/useOptions';
import { useTariffPrice } from '../hooks/useTariffPrice';
import type { OrderForm } from '../model/values';
import { useOrderFormText } from '../text';
import { OrderField } from './OrderField';

export function ChargeFields({ form, order }: { form: OrderForm; order: Order | undefined }) {
  const t = useOrderFormText();
  const { methods, sides } = useOptions();
  const format = useFormat();
  const { currency, tariff } = useTariffPrice(form, order);
  const typedPrice = useWatch({ control: form.control, name: 'price' });
  // While it is being retyped, an emptied price must stay empty.
  const [retyping, setRetyping] = useState(false);
  const money = (amount: number) => format.money(amount, currency);

  return (
    <Card title={t('payment')}>
      <OrderField form={form} name="currency">
        {(field) => <CurrencyField {...field} />}
      </OrderField>
      <Row align="flex-start">
        <OrderField grow form={form} name="price">
          {(field) => (
            <NumberField
              {...field}
              label={t('price')}
              value={field.value ?? (retyping ? null : tariff?.price)}
              onChange={(price) => {
                setRetyping(true);
                field.onChange(price);
              }}
              onBlur={() => {
                setRetyping(false);
                field.onBlur();
              }}
            />
          )}
        </OrderField>
        <OrderField grow form={form} name="codAmount">
          {(field) => <NumberField {...field} label={t('cod')} onSubmitEditing={form.submit} />}
        </OrderField>
      </Row>
      {tariff && typedPrice == null && (
        <Text variant="small" muted>
          {t('byTariff', { perKg: money(tariff.perKg), minimum: money(tariff.minimum) })}
        </Text>
      )}
      {tariff && typedPrice != null && (
        <Button
          label={t('useTariff', { price: money(tariff.price) })}
          onPress={() => form.setValue('price', null, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <Bound form={form} name="payer">
        {(field) => <ChipsField {...field} label={t('payer')} options={sides} />}
      </Bound>
      <Bound form={form} name="paymentMethod">
        {(field) => <ChipsField {...field} label={t('method')} options={methods} />}
      </Bound>
    </Card>
  );
}
