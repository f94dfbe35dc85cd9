import type { Seen } from '@drumbun/shared/rules/piece-check';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/Services';

/** Kept on the device, so that a closed sheet or a killed app does not cost half a van of scans. */
export function useSeenPieces(checkId: string) {
  const { records } = useServices();
  const key = `scans/${checkId}/`;
  const [seen, setSeen] = useState<Seen>();

  useEffect(() => {
    void records
      .read(key)
      .then(
        ([saved]) => saved && setSeen((now) => ({ ...(JSON.parse(saved[1]) as Seen), ...now })),
      );
  }, [records, key]);

  useEffect(() => {
    if (seen) void records.write([[key, JSON.stringify(seen)]]);
  }, [records, key, seen]);

  return { seen: seen ?? {}, setSeen, forget: () => records.remove([key]) };
}
