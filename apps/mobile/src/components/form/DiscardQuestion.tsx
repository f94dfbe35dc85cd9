import { useCommonText } from '../../i18n/common';
import { Confirm } from '../ui/Confirm';

export function DiscardQuestion(answers: { onConfirm(): void; onClose(): void }) {
  const common = useCommonText();
  return (
    <Confirm
      title={common('discardTitle')}
      body={common('discardBody')}
      confirmLabel={common('discard')}
      {...answers}
    />
  );
}
