import type { Side } from '@drumbun/shared/contracts/common';
import { hasValidPostcode } from '@drumbun/shared/contracts/order';
import type { Customer, KnownParty } from '@drumbun/shared/contracts/order-entry';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CountryField } from '../../../components/CountryField';
import { LocalityField } from '../../../components/LocalityField';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { TextField } from '../../../components/ui/TextField';
import { useCommonText } from '../../../i18n/common';
import { townOf } from '../../orders/model/places';
import { useLocated } from '../hooks/useLocated';
import { suggestCurrency } from '../model/currency';
import { partyValues, type OrderForm, type PartyValues } from '../model/values';
import { useOrderFormText } from '../text';
import { CustomerField } from './CustomerField';
import { OrderField } from './OrderField';
import { PartyExtras } from './PartyExtras';
import { PlaceFound } from './PlaceFound';

export function PartyFields({ form, side }: { form: OrderForm; side: Side }) {
  const t = useOrderFormText();
  const title = useCommonText()(`side.${side}`);
  const otherSide = side === 'sender' ? 'recipient' : 'sender';
  const otherName = useWatch({ control: form.control, name: `${otherSide}.name` });
  const [usual, setUsual] = useState<KnownParty>();
  const located = useLocated(form, side);

  const change = (changes: Partial<PartyValues>, which = side) => {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(`${which}.${field as keyof PartyValues}`, value, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  };

  function chooseCustomer({ party, counterpart, currency }: Customer) {
    change(partyValues(party));
    setUsual(counterpart);
    suggestCurrency(form, currency);
  }

  function typePostcode(postcode: string) {
    if (postcode && hasValidPostcode({ country: 'GB', postcode })) change({ country: 'GB' });
  }

  return (
    <Card role="group" aria-label={title} title={title}>
      <OrderField form={form} name={`${side}.phone`}>
        {(field) => (
          <CustomerField {...field} label={t('phone')} inputMode="tel" onChoose={chooseCustomer} />
        )}
      </OrderField>
      <OrderField form={form} name={`${side}.name`}>
        {(field) => (
          <CustomerField
            {...field}
            label={t('name')}
            autoCapitalize="words"
            onChoose={chooseCustomer}
          />
        )}
      </OrderField>
      {!!usual?.phone && !otherName && (
        <Banner
          tone="calm"
          text={t('lastWith', { name: usual.name, town: townOf(usual) })}
          action={{ label: t('useAgain'), onPress: () => change(partyValues(usual), otherSide) }}
        />
      )}
      <OrderField form={form} name={`${side}.address`}>
        {(field) => <TextField {...field} label={t('address')} autoComplete="off" />}
      </OrderField>
      <Row align="flex-start">
        <OrderField grow form={form} name={`${side}.postcode`}>
          {(field) => (
            <TextField
              {...field}
              label={t('postcode')}
              autoCapitalize="characters"
              autoComplete="off"
              onChange={(postcode) => {
                field.onChange(postcode);
                change(NO_PIN);
                typePostcode(postcode.trim());
              }}
            />
          )}
        </OrderField>
        <OrderField grow form={form} name={`${side}.country`}>
          {(field) => (
            <CountryField
              {...field}
              label={t('country')}
              onChange={(country) => change({ country, ...NO_PIN })}
            />
          )}
        </OrderField>
      </Row>
      <Row align="flex-start">
        <OrderField grow form={form} name={`${side}.locality`}>
          {(field) => (
            <LocalityField
              {...field}
              label={t('locality')}
              country={located.country}
              onChange={(locality) => {
                field.onChange(locality);
                change(NO_PIN);
              }}
              onChoose={({ county }) => change({ county })}
            />
          )}
        </OrderField>
        <OrderField grow form={form} name={`${side}.county`}>
          {(field) => <TextField {...field} label={t('county')} autoComplete="off" />}
        </OrderField>
      </Row>
      <PlaceFound
        {...located}
        onChoose={({ name, county }) => change({ locality: name, county })}
        onPin={change}
      />
      <PartyExtras form={form} side={side} timeZone={located.timeZone} />
    </Card>
  );
}

/** A pin belongs to one place, and must not follow the party to another town. */
const NO_PIN = { lat: null, lon: null };
