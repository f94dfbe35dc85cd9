import Check from 'lucide-react-native/icons/check';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { Bound } from '../../../../components/form/Bound';
import { FormError } from '../../../../components/form/FormError';
import { FormSheet } from '../../../../components/form/FormSheet';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { Chips } from '../../../../components/ui/Chips';
import { Field } from '../../../../components/ui/Field';
import { Sheet } from '../../../../components/ui/Sheet';
import { TextField } from '../../../../components/ui/TextField';
import { useCommonText } from '../../../../i18n/common';
import { errorText } from '../../../../i18n/errors';
import { useHandover } from '../../hooks/useHandover';
import { dueAt } from '../../model/money';
import { hasPhoto } from '../../model/visits';
import { useVisitText } from '../../text/visit';
import { PhotoRow } from '../PhotoRow';
import { QuickAction } from '../QuickAction';
import { SignaturePad } from '../SignaturePad';
import { AmountDue } from '../Sums';
import type { JobsSheetProps } from './props';

/** Filled in for the usual case, so that it takes one more tap. */
export function HandoverSheet({ jobs, onClose }: JobsSheetProps) {
  const t = useVisitText();
  const common = useCommonText();
  const isPickup = jobs.some(({ stop }) => stop.kind === 'pickup');
  const { form, signature, signing } = useHandover(jobs, isPickup, onClose);

  const ways = [
    { value: 'cash', label: common('method.cash') },
    { value: 'transfer', label: common('method.transfer') },
    { value: 'unpaid', label: t('unpaid') },
  ];
  const money = dueAt(jobs).length > 0 && (
    <>
      <AmountDue jobs={jobs} />
      <Bound form={form} name="paid">
        {(field) => <Chips {...field} label={t('paidHow')} options={ways} />}
      </Bound>
    </>
  );

  if (isPickup) {
    const blocked = !jobs.every(hasPhoto);
    const footer = (
      <>
        {blocked && <Banner tone="warning" text={errorText({ code: 'PHOTO_REQUIRED' })} />}
        <FormError form={form} />
        <Button main icon={Check} label={common('save')} disabled={blocked} onPress={form.submit} />
      </>
    );
    return (
      <Sheet title={t('do.pickup')} footer={footer} onClose={onClose}>
        {jobs.map((job) => (
          <Field key={job.stop.id} label={`${job.order.awb} → ${job.order.recipient.name}`}>
            <PhotoRow jobs={[job]} />
          </Field>
        ))}
        {money}
      </Sheet>
    );
  }

  return (
    <FormSheet title={t('do.delivery')} form={form} onClose={onClose}>
      <Bound form={form} name="receiverName">
        {(field) => (
          <TextField {...field} label={t('receiver')} autoCapitalize="words" selectTextOnFocus />
        )}
      </Bound>
      <PhotoRow jobs={jobs}>
        {!signing.value && (
          <QuickAction
            icon={SignatureIcon}
            label={t('addSignature')}
            onPress={() => signing.onChange(true)}
          />
        )}
      </PhotoRow>
      {signing.value && <SignaturePad ref={signature} />}
      {money}
    </FormSheet>
  );
}
