import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Layout';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { errorText } from '../../../i18n/errors';
import { useFormat } from '../../../i18n/useFormat';
import { useUser } from '../../../store/session';
import { colors, radius, space } from '../../../theme/theme';
import type { Line } from '../hooks/useConversation';
import { useMessagesText } from '../text/threads';

export function Bubble({ line, named }: { line: Line; named: boolean }) {
  const t = useMessagesText();
  const format = useFormat();
  const isOwn = line.fromUserId === useUser().id;
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Column gap="none" style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
        {named && !isOwn && (
          <Text variant="caption" color={colors.primaryDark}>
            {line.fromName}
          </Text>
        )}
        <Text selectable color={isOwn ? colors.onDark : colors.text}>
          {line.text}
        </Text>
        <Text
          variant="caption"
          align="right"
          color={isOwn ? colors.primarySoft : colors.textSecondary}
        >
          {format.time(line.at)}
        </Text>
      </Column>
      {line.pending && <Pill tone="warning" label={t('pending')} />}
      {line.rejection && (
        <Text role="alert" variant="caption" color={colors.dangerDark}>
          {t('rejected')} · {errorText(line.rejection)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  own: { borderBottomRightRadius: 6, backgroundColor: colors.primaryDark },
  theirs: {
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSoft,
  },
});
