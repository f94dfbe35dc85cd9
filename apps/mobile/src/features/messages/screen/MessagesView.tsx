import type { Thread } from '@drumbun/shared/contracts/messages';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Row } from '../../../components/ui/Layout';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import type { Query } from '../../../store/queries';
import { space } from '../../../theme/theme';
import { useIsDesk } from '../../../theme/useIsDesk';
import { ThreadRow } from '../components/ThreadRow';
import { useMessagesText } from '../text/threads';

interface Props {
  threads: Query<Thread[]>;
  selectedId?: string;
  /** The open thread, which a desk shows beside the list. */
  thread: ReactNode;
  onOpen(routeId: string): void;
}

export function MessagesView({ threads, selectedId, thread, onOpen }: Props) {
  const t = useMessagesText();
  const isDesk = useIsDesk();

  function layOut(list: Thread[]) {
    if (list.length === 0 && !thread)
      return <EmptyState drawing="chat" title={t('noThreadsTitle')} body={t('noThreadsBody')} />;
    const rows = list.map((each) => (
      <ThreadRow
        key={each.route.id}
        thread={each}
        selected={each.route.id === selectedId}
        onPress={() => onOpen(each.route.id)}
      />
    ));
    if (!isDesk) {
      return (
        <Card gap="none" style={styles.list}>
          {rows}
        </Card>
      );
    }
    return (
      <Row grow gap="lg" align="stretch" style={styles.panes}>
        <Card style={[styles.list, styles.listPane]}>
          <ScrollView>{rows}</ScrollView>
        </Card>
        {thread ?? (
          <Card grow>
            <EmptyState drawing="chat" title={t('chooseThread')} />
          </Card>
        )}
      </Row>
    );
  }

  return (
    <Screen title={t('title')} wide={isDesk} scroll={!isDesk}>
      <Loaded query={threads}>{layOut}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { paddingBottom: space.xxl },
  list: { padding: space.xs },
  listPane: { width: '32%', maxWidth: 420, padding: space.sm },
});
