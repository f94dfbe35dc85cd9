import { vansApi } from '@drumbun/shared/contracts/fleet';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import type { Round } from '../model/rounds';
import { usePlanText } from '../text';

/** "840 kg of 1,200 kg": the most that a round's van has on board, and what it may carry. */
export function useLoadWords() {
  const t = usePlanText();
  const format = useFormat();
  const vans = useRead(vansApi.list, {}).data;
  return ({ route, peakKg }: Round) => {
    const van = vans?.find(({ id }) => id === route.vanId);
    const kg = format.kg(peakKg);
    return van ? t('load', { kg, capacity: format.kg(van.capacityKg) }) : kg;
  };
}
