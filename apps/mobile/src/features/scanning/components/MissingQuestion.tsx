import { piecesOf } from '@drumbun/shared/rules/parcels';
import type { Tally } from '@drumbun/shared/rules/piece-check';
import { Confirm } from '../../../components/ui/Confirm';
import { useScanText } from '../text';

interface Props {
  tally: Tally;
  onConfirm(): unknown;
  onClose(): void;
}

export function MissingQuestion({ tally, ...answers }: Props) {
  const t = useScanText();
  const short = tally.filter(({ missing }) => missing.length > 0);
  const lines = short.map(({ order, found, missing }) =>
    t(found.length > 0 ? 'missingSome' : 'missingAll', {
      order: `${order.awb} · ${order.recipient.name}`,
      pieces: missing.join(', '),
      total: piecesOf(order.parcels),
    }),
  );
  return (
    <Confirm
      title={t('missing', { count: short.flatMap(({ missing }) => missing).length })}
      body={lines.join('\n')}
      confirmLabel={t('recordMissing')}
      {...answers}
    />
  );
}
