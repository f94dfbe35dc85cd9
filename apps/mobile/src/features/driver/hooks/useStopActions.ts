import type { StopAction } from '@drumbun/shared/contracts/stops';
import { useCommonText } from '../../../i18n/common';
import type { NewItem } from '../../../services/queue/kinds';
import { useServices } from '../../../services/Services';
import { useEnqueue } from '../../../store/queue';
import { actionItem, pinItems } from '../model/items';
import { precisePosition } from '../model/precisePosition';
import { namesOf, type Job } from '../model/visits';
import { useVisitText } from '../text/visit';

export function useStopActions(jobs: Job[]) {
  const t = useVisitText();
  const common = useCommonText();
  const enqueue = useEnqueue();
  const { locator } = useServices();

  return {
    /** `first` is what belongs to the same tap, such as the payment and the signature. */
    act(action: Omit<StopAction, 'id' | 'at'>, first: NewItem[] = []) {
      const subject = jobs.length > 1 ? common('orders', { count: jobs.length }) : namesOf(jobs);
      return enqueue(
        [...first, ...jobs.map((job) => actionItem(job, action))],
        `${t(`action.${action.action}`)} · ${subject}`,
      );
    },

    async saveSpot() {
      const here = await precisePosition(locator, { ask: true });
      await enqueue(pinItems(jobs, here), t('spotSaved'));
    },
  };
}
