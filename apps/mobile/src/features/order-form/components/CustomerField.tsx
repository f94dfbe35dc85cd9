import { orderEntryApi, type Customer } from '@drumbun/shared/contracts/order-entry';
import { addressOf } from '@drumbun/shared/rules/address';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { SuggestField, useTyping } from '../../../components/ui/SuggestField';
import type { TextFieldProps } from '../../../components/ui/TextField';
import { useRead } from '../../../store/queries';
import { useUser } from '../../../store/session';

const LEAST_TYPED = 3;

/** A name or phone number, with the earlier customers that it may belong to. */
export function CustomerField({
  onChoose,
  ...field
}: TextFieldProps & { onChoose(customer: Customer): void }) {
  const typing = useTyping();
  const q = typing.settled;
  const seesCustomers = useUser().role !== 'driver';
  const { data = [] } = useRead(
    orderEntryApi.customers,
    seesCustomers && q.length >= LEAST_TYPED ? { query: { q } } : null,
  );
  const suggestions = data.map((customer) => ({
    title: `${customer.party.name} · ${formatPhone(customer.party.phone)}`,
    detail: addressOf(customer.party),
    choose: () => onChoose(customer),
  }));
  return <SuggestField {...field} typing={typing} suggestions={suggestions} />;
}
