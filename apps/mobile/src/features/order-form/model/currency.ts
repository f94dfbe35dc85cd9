import type { OrderForm, OrderValues } from './values';

/** Never once an amount has been typed, whose meaning it would change. */
export function suggestCurrency(
  form: Pick<OrderForm, 'getValues' | 'setValue'>,
  currency: OrderValues['currency'],
) {
  const { codAmount, price } = form.getValues();
  if (!codAmount && !price) form.setValue('currency', currency);
}
