import type { Stop } from '@drumbun/shared/contracts/stops';
import { isOpen } from '@drumbun/shared/rules/stops';
import { Row } from '../../../components/ui/Layout';
import { Pill } from '../../../components/ui/Pill';
import { useCommonText } from '../../../i18n/common';
import type { Tone } from '../../../theme/theme';
import type { Visit } from '../model/visits';
import { useRoutesText } from '../text';

const STATE_TONES: Record<Exclude<Stop['state'], 'pending'>, Tone> = {
  arrived: 'calm',
  done: 'quiet',
  failed: 'urgent',
  depot: 'quiet',
};

/** How a visit went or, while it is open, what stands in its way. */
export function StopPills({ visit: { stop, stops } }: { visit: Visit }) {
  const t = useRoutesText();
  const common = useCommonText();
  const problems = new Set(stops.filter(isOpen).flatMap((each) => each.problems));
  if (stop.state === 'pending' && problems.size === 0) return null;
  return (
    <Row wrap gap="xs">
      {stop.state !== 'pending' && (
        <Pill
          tone={STATE_TONES[stop.state]}
          label={stop.failReason ? common(`reason.${stop.failReason}`) : t(`state.${stop.state}`)}
        />
      )}
      {[...problems].map((problem) => (
        <Pill
          key={problem}
          tone={problem === 'late' ? 'warning' : 'urgent'}
          label={t(`problem.${problem}`)}
        />
      ))}
    </Row>
  );
}
