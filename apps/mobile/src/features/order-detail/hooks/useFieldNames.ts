import { orderFields } from '@drumbun/shared/contracts/order';
import { defineText } from '../../../i18n/i18n';

const useText = defineText('orderFields', {
  en: {
    sender: 'sender',
    recipient: 'recipient',
    parcels: 'parcels',
    codAmount: 'cash on delivery',
    currency: 'currency',
    paymentMethod: 'payment method',
    price: 'price',
    payer: 'who pays',
    requestedPickup: 'pickup time',
    requestedDelivery: 'delivery time',
    notes: 'notes',
  },
  ro: {
    sender: 'expeditor',
    recipient: 'destinatar',
    parcels: 'colete',
    codAmount: 'ramburs',
    currency: 'monedă',
    paymentMethod: 'metodă de plată',
    price: 'preț',
    payer: 'plătitor',
    requestedPickup: 'ora ridicării',
    requestedDelivery: 'ora livrării',
    notes: 'observații',
  },
});

/** Words a list of an order's fields, such as those that an edit changed. */
export function useFieldNames() {
  const t = useText();
  return (fields: string[] = []) =>
    orderFields
      .keyof()
      .options.filter((field) => fields.includes(field))
      .map((field) => t(field))
      .join(', ');
}
