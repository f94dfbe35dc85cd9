import type { Period } from '@drumbun/shared/contracts/period';
import { dayIn } from '@drumbun/shared/rules/calendar';
import { useState } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n/useFormat';
import { PRESETS, type Preset } from '../model/periods';

/** A preset follows the company's calendar, so a screen left open moves on at midnight. */
export function usePeriod(initial: Preset) {
  const today = dayIn(useFormat().timeZone, new Date(useNow()));
  const [choice, choose] = useState<Preset | Period>(initial);
  return typeof choice === 'string'
    ? { preset: choice, period: PRESETS[choice](today), choose }
    : { preset: 'custom' as const, period: choice, choose };
}

export function usePeriodLabel() {
  const format = useFormat();
  return ({ from, to }: Period) =>
    from === to ? format.day(from) : `${format.day(from)} – ${format.day(to)}`;
}
