import { addressOf } from '@drumbun/shared/rules/address';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { isOpen } from '@drumbun/shared/rules/stops';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, Row } from '../../../components/ui/Layout';
import { SearchField } from '../../../components/ui/SearchField';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, space, tones } from '../../../theme/theme';
import { LegLine } from '../../routes/components/LegLine';
import { useVisitWords } from '../hooks/useVisitWords';
import { matches, type Visit } from '../model/visits';
import { useRouteText } from '../text/route';
import { VisitPills } from './VisitPills';

/** The list opens at the stop on show, with a few before it in view. */
const ROWS_ABOVE = 3;

interface Props {
  visits: Visit[];
  shown: Visit | undefined;
  onPick(visit: Visit): void;
}

export function StopList({ onPick, ...current }: Props) {
  const t = useRouteText();
  const common = useCommonText();
  const [search, setSearch] = useState('');
  // Beside the card, the list follows a tap instead of holding it up.
  const visits = useDeferredValue(current.visits);
  const shownNumber = useDeferredValue(current.shown?.number ?? 0);

  const list = useMemo(
    () => (
      <FlashList
        key={search}
        data={search ? visits.filter((visit) => matches(visit, search)) : visits}
        keyExtractor={({ stop }) => stop.id}
        initialScrollIndex={search ? 0 : Math.max(0, shownNumber - 1 - ROWS_ABOVE)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text muted>{common('noMatches')}</Text>}
        renderItem={({ item }) => (
          <StopRow visit={item} isShown={item.number === shownNumber} onPick={onPick} />
        )}
      />
    ),
    [visits, shownNumber, search, onPick, common],
  );

  return (
    <Column grow gap="sm">
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      {list}
    </Column>
  );
}

function StopRow({
  visit,
  isShown,
  onPick,
}: Pick<Props, 'onPick'> & { visit: Visit; isShown: boolean }) {
  const common = useCommonText();
  const format = useFormat();
  const { titleOf, timeOf } = useVisitWords();
  const { stop, party, jobs } = visit;
  const { fill, ink } = isShown
    ? { fill: colors.primaryDark, ink: colors.onDark }
    : tones[isOpen(stop) ? 'calm' : 'quiet'];
  const parcels = jobs.flatMap(({ order }) => order.parcels);
  const details = [
    party && formatPhone(party.phone),
    (jobs.length > 1 || !party) && common('orders', { count: jobs.length }),
    common('pieces', { count: piecesOf(parcels) }),
    format.kg(weightOf(parcels)),
  ];

  return (
    <Touchable onPress={() => onPick(visit)} style={styles.row}>
      <View style={[styles.number, { backgroundColor: fill }]}>
        <Text variant="label" color={ink}>
          {visit.number}
        </Text>
      </View>
      <Column grow gap="xs">
        <Text variant="strong" muted={!isOpen(stop)}>
          {titleOf(visit)}
        </Text>
        <Text variant="small" muted>
          {party && `${addressOf(party)}\n`}
          {dotted(details)}
        </Text>
        <Row wrap>
          <VisitPills visit={visit} />
          <Text variant="caption" muted>
            {timeOf(visit)}
          </Text>
        </Row>
        {isOpen(stop) && stop.legKm > 0 && <LegLine {...stop} />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.md },
  number: {
    minWidth: 36,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});
