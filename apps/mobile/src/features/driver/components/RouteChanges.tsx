import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../components/ui/useAction';
import { useCopy, useOfflineWork } from '../../../store/offline';
import { useUser } from '../../../store/session';
import { colors } from '../../../theme/theme';
import { useVisitWords } from '../hooks/useVisitWords';
import { asSeen, changesSince } from '../model/routeChanges';
import type { Visit } from '../model/visits';
import { useRouteText } from '../text/route';

const NAMED_CHANGES = ['added', 'removed', 'edited'] as const;

/** Says what dispatch changed, until the driver has seen it. */
export function RouteChanges({ routeId, visits }: { routeId: string; visits: Visit[] }) {
  const t = useRouteText();
  const { fewOf } = useVisitWords();
  const { keeper } = useOfflineWork();
  const driverId = useUser().id;
  const seen = useCopy()?.seen[routeId];
  const jobs = useMemo(() => visits.flatMap((visit) => visit.jobs), [visits]);
  const changes = useMemo(() => seen && changesSince(seen, jobs, driverId), [seen, jobs, driverId]);

  const markSeen = useAction(() => keeper.markSeen(routeId, asSeen(jobs))).run;
  const onFirstSight = useEffectEvent(markSeen);
  useEffect(() => void (seen ?? onFirstSight()), [seen]);

  if (!changes) return null;
  const lines = NAMED_CHANGES.filter((kind) => changes[kind].length > 0)
    .map((kind) => t(`change.${kind}`, { names: fewOf(changes[kind]) }))
    .concat(changes.reordered ? t('change.reordered') : []);
  if (lines.length === 0) return null;

  return (
    <Card
      role="status"
      gap="xs"
      title={t('changed')}
      action={<Button tone="warning" label={t('gotIt')} onPress={markSeen} />}
      style={styles.card}
    >
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 2, borderColor: colors.warning } });
