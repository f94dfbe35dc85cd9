import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { colors, radius } from '../../../theme/theme';
import { useThreads } from '../hooks/useThreads';
import { useMessagesText } from '../text/threads';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function UnreadBadge({ count, style }: Props) {
  const t = useMessagesText();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('unread', { count })} style={[styles.badge, style]}>
      <Text variant="caption" color={colors.onDark} maxFontSizeMultiplier={1.1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function AllUnreadBadge({ style }: Pick<Props, 'style'>) {
  const { data: threads = [] } = useThreads();
  return <UnreadBadge count={threads.reduce((sum, { unread }) => sum + unread, 0)} style={style} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerDark,
  },
});
