import type { Side } from '@drumbun/shared/contracts/common';
import { orderEntryApi } from '@drumbun/shared/contracts/order-entry';
import { toE164 } from '@drumbun/shared/rules/phone';
import { useWatch } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { LanguageChips } from '../../../components/LanguageChips';
import { Button } from '../../../components/ui/Button';
import { Checkbox } from '../../../components/ui/Checkbox';
import { MomentField } from '../../../components/ui/DateField';
import { Fold } from '../../../components/ui/Fold';
import { EmailField } from '../../../components/ui/TextField';
import { useRead } from '../../../store/queries';
import { useCompany } from '../../../store/session';
import { ANY_TIME, type OrderForm } from '../model/values';
import { useOrderFormText } from '../text';
import { OrderField } from './OrderField';
import { PinField } from './PinField';

interface Props {
  form: OrderForm;
  side: Side;
  timeZone: string | undefined;
}

export function PartyExtras({ form, side, timeZone }: Props) {
  const t = useOrderFormText();
  const company = useCompany();
  const window = side === 'sender' ? 'requestedPickup' : 'requestedDelivery';
  const [party, requested] = useWatch({ control: form.control, name: [side, window] });
  const phone = toE164(party.phone);
  const known = useRead(orderEntryApi.customers, phone ? { query: { q: phone } } : null).data?.[0]
    ?.party;
  const hasTime = !!(requested?.from || requested?.to);

  return (
    <Fold label={t('partyExtras')} needed={hasTime || !!party.email || party.lat != null}>
      <Bound form={form} name={`${window}.from`}>
        {(field) => <MomentField {...field} label={t(`from.${side}`)} timeZone={timeZone} />}
      </Bound>
      <OrderField form={form} name={`${window}.to`}>
        {(field) => (
          <MomentField
            {...field}
            label={t(`to.${side}`)}
            hint={timeZone && t('localTime')}
            timeZone={timeZone}
            defaultTime="20:00"
          />
        )}
      </OrderField>
      {hasTime && (
        <Button
          tone="quiet"
          label={t('anyTime')}
          onPress={() =>
            form.setValue(window, { ...ANY_TIME }, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <OrderField form={form} name={`${side}.email`}>
        {(field) => <EmailField {...field} label={t('email')} autoComplete="off" />}
      </OrderField>
      <PinField form={form} side={side} />
      <Bound form={form} name={`${side}.language`}>
        {({ value, onChange }) => (
          <LanguageChips
            label={t('language')}
            value={value ?? known?.language ?? company?.language}
            onChange={onChange}
          />
        )}
      </Bound>
      <Bound form={form} name={`${side}.whatsappUpdates`}>
        {({ value, onChange }) => (
          <Checkbox
            label={t('whatsapp')}
            value={value ?? known?.whatsappUpdates ?? true}
            onChange={onChange}
          />
        )}
      </Bound>
    </Fold>
  );
}
