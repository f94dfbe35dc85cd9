import type { Thread } from '@drumbun/shared/contracts/messages';
import { dayIn } from '@drumbun/shared/rules/calendar';
import Headset from 'lucide-react-native/icons/headset';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { useUser } from '../../../store/session';
import { colors, radius, space, tones } from '../../../theme/theme';
import { useThreadHeading } from '../hooks/useThreadHeading';
import { useMessagesText } from '../text/threads';
import { UnreadBadge } from './UnreadBadge';

interface Props {
  thread: Thread;
  selected: boolean;
  onPress(): void;
}

export function ThreadRow({ thread: { route, last, unread }, selected, onPress }: Props) {
  const t = useMessagesText();
  const user = useUser();
  const { timeZone, time, date } = useFormat();
  const { title, subtitle } = useThreadHeading(route);
  const tone = tones[route.status === 'closed' ? 'quiet' : 'calm'];
  const Icon = user.role === 'driver' ? Headset : Truck;
  const isToday = last && dayIn(timeZone, last.at) === dayIn(timeZone, new Date());
  const preview = last?.fromUserId === user.id ? t('fromYou', { text: last.text }) : last?.text;

  return (
    <Touchable
      aria-current={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={[styles.icon, { backgroundColor: tone.fill }]}>
        <Icon size={20} color={tone.ink} />
      </View>
      <Column grow gap="none">
        <Row>
          <Text variant="strong" numberOfLines={1} grow>
            {title}
          </Text>
          {last && (
            <Text variant="caption" muted>
              {(isToday ? time : date)(last.at)}
            </Text>
          )}
        </Row>
        <Text variant="caption" color={tone.ink} numberOfLines={1}>
          {subtitle}
        </Text>
        <Row style={styles.preview}>
          <Text variant={unread ? 'label' : 'small'} muted={!unread} numberOfLines={1} grow>
            {preview ?? t('noMessages')}
          </Text>
          <UnreadBadge count={unread} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.pageTop },
  icon: { padding: space.md, borderRadius: radius.pill },
  preview: { marginTop: space.xs },
});
