import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import type { Line } from '../hooks/useConversation';
import { useMessagesText } from '../text/threads';
import { Bubble } from './Bubble';

export function Transcript({ lines }: { lines: Line[] }) {
  const t = useMessagesText();
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  const days = lines.map(({ at }) => format.date(at));

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={t('title')}
      tabIndex={0}
      onLayout={showLatest}
      onContentSizeChange={showLatest}
      contentContainerStyle={styles.lines}
    >
      {lines.length === 0 && (
        <EmptyState drawing="chat" title={t('noMessages')} body={t('noMessagesBody')} />
      )}
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {days[index] !== days[index - 1] && (
            <Text variant="caption" muted align="center" style={styles.day}>
              {days[index]}
            </Text>
          )}
          <Bubble line={line} named={line.fromUserId !== lines[index - 1]?.fromUserId} />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm },
  day: { paddingVertical: space.sm },
});
