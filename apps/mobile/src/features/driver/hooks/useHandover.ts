import { stopAction } from '@drumbun/shared/contracts/stops';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import type { Signature } from '../components/SignaturePad';
import { paymentItem, photoItem, targetOf } from '../model/items';
import { owedAt } from '../model/money';
import { nameOf, type Job } from '../model/visits';
import { useStopActions } from './useStopActions';

const handover = stopAction
  .pick({ receiverName: true })
  .extend({ paid: z.enum(['cash', 'transfer', 'unpaid']), signing: z.boolean() });

/** Completes a pickup or a delivery: its money, its signature and its action, as one tap. */
export function useHandover(jobs: Job[], isPickup: boolean, onDone: () => void) {
  const { act } = useStopActions(jobs);
  const signature = useRef<Signature>(null);
  const owing = jobs.filter((job) => owedAt(job) > 0);
  const byTransfer = owing.every(({ order }) => order.paymentMethod === 'transfer');

  const form = useSchemaForm(
    handover,
    { receiverName: jobs.map(nameOf)[0], paid: byTransfer ? 'transfer' : 'cash', signing: false },
    async ({ receiverName, paid }) => {
      const inFull = (job: Job, method: 'cash' | 'transfer') =>
        paymentItem(job, { amount: owedAt(job), currency: job.order.currency, method });
      const drawn = await signature.current?.picture();
      await act(isPickup ? { action: 'picked_up' } : { action: 'delivered', receiverName }, [
        ...(paid === 'unpaid' ? [] : owing.map((job) => inFull(job, paid))),
        ...(drawn ? jobs.map((job) => photoItem(targetOf(job), 'signature', drawn)) : []),
      ]);
      onDone();
    },
  );
  // Part of the form, so that closing the sheet asks before it drops a signature.
  const signing = useController({ control: form.control, name: 'signing' }).field;
  return { form, signature, signing };
}
