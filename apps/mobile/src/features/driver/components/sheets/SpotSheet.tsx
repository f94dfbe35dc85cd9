import { Confirm } from '../../../../components/ui/Confirm';
import { useCommonText } from '../../../../i18n/common';
import { useStopActions } from '../../hooks/useStopActions';
import { partyOf } from '../../model/visits';
import { useVisitText } from '../../text/visit';
import type { JobsSheetProps } from './props';

export function SpotSheet({ jobs, onClose }: JobsSheetProps) {
  const t = useVisitText();
  const common = useCommonText();
  const { saveSpot } = useStopActions(jobs);
  return (
    <Confirm
      tone="calm"
      title={t('spotTitle')}
      body={t('spotBody', { address: jobs.map(partyOf)[0]?.address ?? '' })}
      confirmLabel={common('save')}
      onConfirm={saveSpot}
      onClose={onClose}
    />
  );
}
