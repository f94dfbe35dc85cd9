import type { HeldCash } from '@drumbun/shared/contracts/cash';
import type { LedgerFilter } from '@drumbun/shared/contracts/ledger';
import { OpensLedger } from '../ledger/OpensLedger';
import { HeldLine } from './HeldLine';

interface Props {
  label: string;
  held: HeldCash[];
  filter: LedgerFilter;
}

export function HeldLines({ label, held, filter }: Props) {
  return held.map((line) => (
    <OpensLedger
      key={line.currency}
      title={`${label} · ${line.currency}`}
      filter={{ ...filter, currency: line.currency, only: 'with_driver' }}
    >
      <HeldLine label={label} held={line} />
    </OpensLedger>
  ));
}
