import { failReason } from '@drumbun/shared/contracts/order-events';
import { stopAction } from '@drumbun/shared/contracts/stops';
import { because } from '@drumbun/shared/errors/catalogue';
import { isCollection } from '@drumbun/shared/rules/stops';
import { Bound } from '../../../../components/form/Bound';
import { FormSheet } from '../../../../components/form/FormSheet';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { ChipsField } from '../../../../components/ui/ChipsField';
import { TextField } from '../../../../components/ui/TextField';
import { useCommonText } from '../../../../i18n/common';
import { useStopActions } from '../../hooks/useStopActions';
import { useVisitText } from '../../text/visit';
import type { JobsSheetProps } from './props';

const failure = stopAction
  .pick({ note: true })
  .extend({ reason: failReason })
  .refine(({ reason, note }) => reason !== 'other' || note, {
    ...because('REQUIRED'),
    path: ['note'],
  });

export function FailedSheet({ jobs, onClose }: JobsSheetProps) {
  const t = useVisitText();
  const common = useCommonText();
  const { act } = useStopActions(jobs);
  const form = useSchemaForm(failure, { note: '' }, (why) =>
    act({ action: 'failed', ...why }).then(onClose),
  );
  const reasons = failReason.options
    .filter((reason) => reason !== 'not_ready' || jobs.some(({ stop }) => isCollection(stop)))
    .map((value) => ({ value, label: common(`reason.${value}`) }));

  return (
    <FormSheet title={t('action.failed')} form={form} onClose={onClose}>
      <Bound form={form} name="reason">
        {(field) => <ChipsField {...field} label={t('whyFailed')} options={reasons} />}
      </Bound>
      <Bound form={form} name="note">
        {(field) => <TextField {...field} label={t('note')} />}
      </Bound>
    </FormSheet>
  );
}
