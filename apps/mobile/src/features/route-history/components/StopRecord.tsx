import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Mark } from '../../../components/map/Mark';
import { OrderStatusPill } from '../../../components/StatusPill';
import { Column, Row } from '../../../components/ui/Layout';
import { Cell, TableHead, TableRow } from '../../../components/ui/Table';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { dotted } from '../../../i18n/dotted';
import { colors, space } from '../../../theme/theme';
import { useIsDesk } from '../../../theme/useIsDesk';
import { StopPills } from '../../routes/components/StopPills';
import { VisitMark } from '../../routes/components/VisitMark';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import { lookOf } from '../../routes/model/stopLook';
import type { Visit } from '../../routes/model/visits';
import { useStopRecord } from '../hooks/useStopRecord';
import { useHistoryText } from '../text';

const WIDTHS = [3, 1.7, 1.8, 1, 1.4, 1.9];
const FACTS = ['planned', 'arrived', 'departed', 'collected'] as const;

export function StopRecordHead() {
  const t = useHistoryText();
  const titles = (['stop', ...FACTS, 'outcome'] as const).map((column) => t(column));
  return useIsDesk() && <TableHead widths={WIDTHS} titles={titles} />;
}

interface Props {
  visit: Visit;
  /** It has no place on the route any more, and shows how its order stands now. */
  dropped?: boolean;
  onPress(visit: Visit): void;
}

export const StopRecord = memo(function StopRecord({ visit, dropped, onPress }: Props) {
  const t = useHistoryText();
  const words = useVisitWords();
  const isDesk = useIsDesk();
  const record = useStopRecord(visit);
  const details = {
    planned: null,
    arrived: record.drift,
    departed: null,
    collected: record.methods,
  };
  const outcome = dropped ? (
    <Row>
      {visit.orders.map(({ id, status }) => (
        <OrderStatusPill key={id} status={status} />
      ))}
    </Row>
  ) : (
    <StopPills visit={visit} />
  );
  const who = (
    <Row gap="md">
      {dropped ? (
        <Mark {...lookOf(visit.stop)} color={colors.textMuted} label="–" />
      ) : (
        <VisitMark visit={visit} />
      )}
      <Column grow gap="none">
        <Cell text={words.name(visit)} detail={words.subtitle(visit)} />
      </Column>
    </Row>
  );

  if (isDesk) {
    return (
      <TableRow widths={WIDTHS} onPress={() => onPress(visit)}>
        {who}
        {FACTS.map((fact) => (
          <Cell key={fact} text={record[fact]} detail={details[fact]} />
        ))}
        {outcome}
      </TableRow>
    );
  }
  return (
    <Touchable onPress={() => onPress(visit)} style={styles.record}>
      {who}
      <Column gap="xs" style={styles.facts}>
        {FACTS.filter((fact) => record[fact]).map((fact) => (
          <Row key={fact} align="flex-start">
            <Text variant="small" muted>
              {t(fact)}
            </Text>
            <Text variant="label" align="right" grow>
              {dotted([record[fact], details[fact]])}
            </Text>
          </Row>
        ))}
        {outcome}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  record: {
    gap: space.sm,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  facts: { paddingLeft: 42 },
});
