import type { Checkpoint } from '@drumbun/shared/contracts/order-events';
import type { PieceCheck } from '@drumbun/shared/contracts/piece-checks';
import {
  judgeScan,
  tallyOf,
  withPiece,
  type CheckedOrder,
  type Expected,
} from '@drumbun/shared/rules/piece-check';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useRef, useState } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Confirm } from '../../../components/ui/Confirm';
import { Column, Row } from '../../../components/ui/Layout';
import { List } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { newId } from '../../../services/newId';
import { useSeenPieces } from '../hooks/useSeenPieces';
import { answerTo } from '../model/answers';
import { useScanText } from '../text';
import { MissingQuestion } from './MissingQuestion';
import { PiecesRow } from './PiecesRow';
import { Scanner, type ScannerHandle } from './Scanner';

interface Props {
  /** The same id picks an unfinished check up again. */
  checkId: string;
  checkpoint: Checkpoint;
  expected: readonly Expected[];
  onRoute: readonly CheckedOrder[];
  /** `foundIds` are the orders of which at least one piece was there. */
  onFinish(check: PieceCheck, foundIds: string[]): Promise<unknown>;
  onClose(): void;
}

/** Parcels against a list: loading, unloading and the door are all this one check. */
export function PieceCheckSheet(props: Props) {
  const { checkId, checkpoint, expected, onRoute, onFinish, onClose } = props;
  const t = useScanText();
  const scanner = useRef<ScannerHandle>(null);
  const { seen, setSeen, forget } = useSeenPieces(`${checkId}/${checkpoint}`);
  const [refused, setRefused] = useState<string[]>([]);
  const [question, setQuestion] = useState<'missing' | 'startOver'>();

  const dueFirst = [...expected].sort((a, b) => Number(!!a.optional) - Number(!!b.optional));
  const tally = tallyOf(expected, seen);
  const found = tally.flatMap((line) => line.found).length;
  const total = found + tally.flatMap((line) => line.missing).length;

  const tick = useCallback(
    (orderId: string, piece: number, isHere: boolean) => {
      setSeen((before = {}) => withPiece(before, orderId, piece, isHere));
      scanner.current?.listen();
    },
    [setSeen],
  );

  function scan(code: string) {
    const verdict = judgeScan(expected, seen, code);
    const answer = answerTo(t, verdict, onRoute);
    if (verdict.kind === 'accepted') tick(verdict.order.id, verdict.piece, true);
    if (answer.signal === 'wrong') setRefused((codes) => [...new Set([...codes, code])]);
    return answer;
  }

  function ask(next: typeof question) {
    scanner.current?.listen();
    setQuestion(next);
  }

  async function finish() {
    const orders = tally.map(({ order, missing }) => ({ id: newId(), orderId: order.id, missing }));
    const foundIds = tally.filter((line) => line.found.length > 0).map(({ order }) => order.id);
    await onFinish({ at: new Date().toISOString(), checkpoint, orders }, foundIds);
    await forget();
  }

  const footer = (
    <Button
      main
      icon={Check}
      label={t('finish')}
      disabled={found === 0}
      onPress={found < total ? () => ask('missing') : finish}
    />
  );
  return (
    <Sheet title={t(`check.${checkpoint}`)} footer={footer} onClose={onClose}>
      <Scanner ref={scanner} onScan={scan} />
      {refused.length > 0 && (
        <Banner tone="urgent" text={t('refused', { codes: refused.join(', ') })} />
      )}
      <Column gap="none">
        <Row>
          <Text variant="subheading" grow>
            {t('progress', { found, total })}
          </Text>
          <Button
            plain
            label={t('startOver')}
            disabled={found === 0}
            onPress={() => ask('startOver')}
          />
        </Row>
        <List>
          {dueFirst.map(({ order, optional }) => (
            <PiecesRow
              key={order.id}
              {...{ order, optional }}
              seen={seen[order.id]}
              onTick={tick}
            />
          ))}
        </List>
        <Text variant="small" muted>
          {t('tickHint')}
        </Text>
      </Column>
      {question === 'missing' && (
        <MissingQuestion tally={tally} onConfirm={finish} onClose={() => setQuestion(undefined)} />
      )}
      {question === 'startOver' && (
        <Confirm
          title={t('startOver')}
          body={t('startOverBody')}
          confirmLabel={t('startOver')}
          onConfirm={() => setSeen({})}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Sheet>
  );
}
