const en = {
  methodNames: { cash: 'Cash', transfer: 'Transfer', free: 'Free' },
  sides: { sender: 'Sender', recipient: 'Recipient' },
  statuses: {
    new: 'New',
    assigned: 'Assigned',
    picked_up: 'Picked up',
    in_transit: 'In transit',
    at_depot: 'At depot',
    delivered: 'Delivered',
    failed: 'Failed',
    returned: 'Returned',
    cancelled: 'Cancelled',
  },
};

const ro: typeof en = {
  methodNames: { cash: 'Numerar', transfer: 'Transfer', free: 'Gratuit' },
  sides: { sender: 'Expeditor', recipient: 'Destinatar' },
  statuses: {
    new: 'Nouă',
    assigned: 'Alocată',
    picked_up: 'Ridicată',
    in_transit: 'În tranzit',
    at_depot: 'În depozit',
    delivered: 'Livrată',
    failed: 'Nereușită',
    returned: 'Returnată',
    cancelled: 'Anulată',
  },
};

/** What stored values are called, on screens and in documents alike. */
export const TERMS = { en, ro };
