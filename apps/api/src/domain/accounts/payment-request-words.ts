export const PAYMENT_REQUEST_WORDS = {
  en: {
    title: 'Payment request',
    payee: 'Pay to',
    reference: 'Bank reference',
    plan: 'Drumbun plan',
    months: 'Months',
    payer: 'Billed to',
    issued: 'Issued',
    paid: 'Paid',
    note: 'Quote the reference with the transfer. This request is not a tax invoice.',
  },
  ro: {
    title: 'Cerere de plată',
    payee: 'Beneficiar',
    reference: 'Referința plății',
    plan: 'Abonament Drumbun',
    months: 'Luni',
    payer: 'Plătitor',
    issued: 'Emisă',
    paid: 'Plătită',
    note: 'Trece referința în detaliile transferului. Această cerere nu este factură fiscală.',
  },
};
