import type { Route } from '@drumbun/shared/contracts/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Mark } from '../../../components/map/Mark';
import { dotted } from '../../../i18n/dotted';
import { colors } from '../../../theme/theme';
import { useRoutesText } from '../text';
import { StopTime } from './StopTime';
import { TimelineRow } from './TimelineRow';

interface Props {
  route: Route;
  /** Beside the start and the end, in line with the rows' handles. */
  terminusAction?: ReactNode;
  children: ReactNode;
}

/** A route's start and end around the rows of its stops. */
export function Timeline({ route, terminusAction, children }: Props) {
  const t = useRoutesText();
  const mark = <Mark shape="depot" color={colors.text} />;
  return (
    <View role="region" aria-label={t('stops')}>
      <TimelineRow
        edge="first"
        mark={mark}
        title={route.depot.name ?? t('depot')}
        subtitle={dotted([t('start'), route.vanPlate])}
        time={<StopTime at={route.startedAt ?? route.startAt} />}
        handle={terminusAction}
      />
      {children}
      {route.end && (
        <TimelineRow
          edge="last"
          leg={route.endLeg}
          mark={mark}
          title={route.end.name ?? t('depot')}
          subtitle={t('end')}
          time={<StopTime at={route.finishedAt ?? route.endLeg?.eta} />}
          handle={terminusAction}
        />
      )}
    </View>
  );
}
