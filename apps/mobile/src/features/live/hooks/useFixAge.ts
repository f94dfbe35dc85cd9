import type { LiveVan } from '@drumbun/shared/contracts/live';
import { useFormat } from '../../../i18n/useFormat';
import { colors } from '../../../theme/theme';
import { useLiveText } from '../text';

const MINUTE_MS = 60_000;
const STALE_AFTER_MS = 5 * MINUTE_MS;
const FRESH = { tone: 'calm', color: colors.primaryDark } as const;
const STALE = { tone: 'quiet', color: colors.textMuted } as const;

/** How old a van's position is, in words, and grey once it is too old to trust. */
export function useFixAge(now: number) {
  const t = useLiveText();
  const format = useFormat();
  return ({ fix }: LiveVan) => {
    if (!fix) return { ...STALE, label: t('noFix') };
    const age = now - Date.parse(fix.at);
    const time = format.duration(age / MINUTE_MS);
    if (age > STALE_AFTER_MS) return { ...STALE, label: t('lastSeen', { time }) };
    return { ...FRESH, label: age < MINUTE_MS ? t('justNow') : t('ago', { time }) };
  };
}
