import type { Stop } from '@drumbun/shared/contracts/stops';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Ship from 'lucide-react-native/icons/ship';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, space } from '../../../theme/theme';
import { useRoutesText } from '../text';

export type Leg = Pick<Stop, 'legKm' | 'legMin' | 'leg'>;

const PAUSES = [
  ['ferryMin', Ship],
  ['breakMin', Coffee],
  ['restMin', Moon],
  ['waitMin', Hourglass],
] as const;

/** The way to a stop: its length, its minutes, and those of them not spent driving. */
export function LegLine({ legKm, legMin, leg }: Leg) {
  const t = useRoutesText();
  const format = useFormat();
  const pauses = PAUSES.filter(([part]) => leg[part] > 0);
  const facts = [
    legKm > 0 ? format.km(legKm) : t('samePlace'),
    legMin > 0 && format.duration(legMin),
    legKm > 0 && leg.estimated && t('estimated'),
  ];
  return (
    <Column gap="xs">
      <Text variant="caption" color={colors.textMuted}>
        {dotted(facts)}
      </Text>
      {pauses.length > 0 && (
        <Row wrap gap="xs">
          {pauses.map(([part, Icon]) => (
            <Row key={part} gap="xs" style={styles.pause}>
              <Icon size={14} color={colors.textSecondary} />
              <Text variant="caption" muted>
                {t(`leg.${part}`)} {format.duration(leg[part])}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pause: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceSoft,
  },
});
