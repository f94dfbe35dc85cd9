import type { Order } from '@drumbun/shared/contracts/order';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormError } from '../../../components/form/FormError';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { useIsDesk } from '../../../theme/useIsDesk';
import { ChargeFields } from '../components/ChargeFields';
import { ParcelFields } from '../components/ParcelFields';
import { PartyFields } from '../components/PartyFields';
import type { OrderForm } from '../model/values';
import { useOrderFormText } from '../text';

interface Props {
  title: string;
  back?: Href;
  form: OrderForm;
  /** The order being edited. */
  order?: Order;
  saved: boolean;
  top?: ReactNode;
  /** Shown above Save. */
  notice: ReactNode;
}

export function OrderFormView({ title, back = '/orders', form, order, saved, top, notice }: Props) {
  const t = useOrderFormText();
  const isDesk = useIsDesk();
  const { isDirty } = useFormState({ control: form.control });
  const footer = (
    <Column gap="sm" style={isDesk && styles.beside}>
      <Column gap="sm" grow={isDesk}>
        {notice}
        <FormError form={form} />
      </Column>
      <Button main label={t('save')} onPress={form.submit} />
    </Column>
  );

  return (
    <Screen wide back={back} title={title} subtitle={order?.awb} footer={footer}>
      {top}
      <Column style={isDesk && styles.beside}>
        <Column grow={isDesk}>
          <PartyFields form={form} side="sender" />
        </Column>
        <Column grow={isDesk}>
          <PartyFields form={form} side="recipient" />
        </Column>
      </Column>
      <Column style={isDesk && styles.beside}>
        <Column grow={isDesk}>
          <ParcelFields form={form} />
        </Column>
        <Column grow={isDesk}>
          <ChargeFields form={form} order={order} />
        </Column>
      </Column>
      <LeaveGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });
