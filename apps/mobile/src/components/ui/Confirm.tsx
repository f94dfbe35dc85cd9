import { useCommonText } from '../../i18n/common';
import type { Tone } from '../../theme/theme';
import { Button } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  tone?: Tone;
  /** The question closes once this succeeds. */
  onConfirm(): unknown;
  onClose(): void;
}

export function Confirm({ title, body, confirmLabel, tone = 'urgent', onConfirm, onClose }: Props) {
  const common = useCommonText();

  async function confirm() {
    await onConfirm();
    onClose();
  }

  const answers = (
    <Row>
      <Button grow tone="quiet" label={common('back')} onPress={onClose} />
      <Button grow tone={tone} label={confirmLabel} onPress={confirm} />
    </Row>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={answers}>
      <Text muted>{body}</Text>
    </Sheet>
  );
}
