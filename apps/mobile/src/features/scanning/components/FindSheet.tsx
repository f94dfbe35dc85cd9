import { readPieceCode } from '@drumbun/shared/rules/piece-code';
import { Sheet } from '../../../components/ui/Sheet';
import type { Answer } from '../model/answers';
import { answerTo } from '../model/answers';
import { useScanText } from '../text';
import { Scanner } from './Scanner';

interface Props {
  /** Shows the order, or answers why it cannot. */
  onFind(awb: string): Answer | undefined | Promise<Answer | undefined>;
  onClose(): void;
}

export function FindSheet({ onFind, onClose }: Props) {
  const t = useScanText();

  async function scan(typed: string): Promise<Answer> {
    const code = readPieceCode(typed);
    if (!code) return answerTo(t, { kind: 'not_a_label', typed });
    const refusal = await onFind(code.awb);
    if (!refusal) onClose();
    return refusal ?? { signal: 'good', title: code.awb, detail: '' };
  }

  return (
    <Sheet title={t('find')} onClose={onClose}>
      <Scanner onScan={scan} />
    </Sheet>
  );
}
