import type { StopAction } from '@drumbun/shared/contracts/stops';
import { AppError } from '@drumbun/shared/errors/app-error';
import { useCommonText } from '../../../i18n/common';
import type { NewItem } from '../../../services/queue/kinds';
import { useServices } from '../../../services/Services';
import { useEnqueue } from '../../../store/queue';
import { actionItem, pinItems } from '../model/items';
import { namesOf, type Job } from '../model/visits';
import { useVisitText } from '../text/visit';

/** Any vaguer, and the pin could be on a neighbour's door. */
const PIN_ACCURACY_METRES = 50;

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
      const here = await locator
        .isAllowed({ ask: true })
        .then((allowed) => (allowed ? locator.here() : null))
        .catch(() => null);
      if (!here) throw new AppError('LOCATION_UNAVAILABLE');
      if (here.accuracyMetres > PIN_ACCURACY_METRES)
        throw new AppError('LOCATION_IMPRECISE', { metres: Math.round(here.accuracyMetres) });
      await enqueue(pinItems(jobs, here), t('spotSaved'));
    },
  };
}
