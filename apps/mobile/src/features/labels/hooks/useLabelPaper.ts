import type { LabelLayout } from '@drumbun/shared/contracts/labels';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/Services';

const KEY = 'label-paper';

/** Remembered on the device, since that is what the printer is attached to. */
export function useLabelPaper() {
  const { records } = useServices();
  const [paper, setPaper] = useState<LabelLayout['paper']>('a4');

  useEffect(() => {
    void records.read(KEY).then(([saved]) => saved && setPaper(saved[1] as LabelLayout['paper']));
  }, [records]);

  function choose(next: LabelLayout['paper']) {
    setPaper(next);
    void records.write([[KEY, next]]);
  }

  return [paper, choose] as const;
}
