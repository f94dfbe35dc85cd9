import { routesApi } from '@drumbun/shared/contracts/routes';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column, Divider, Row } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useRead } from '../../../store/queries';
import { useUser } from '../../../store/session';
import { space } from '../../../theme/theme';
import { useIsDesk } from '../../../theme/useIsDesk';
import { Conversation } from '../components/Conversation';
import { ThreadActions } from '../components/ThreadActions';
import { useThreadHeading } from '../hooks/useThreadHeading';
import { useThreads } from '../hooks/useThreads';

/** One thread: a whole screen on a phone, and the pane beside the list on a desk. */
export function ThreadScreen({ routeId }: { routeId: string }) {
  const { role } = useUser();
  const isDesk = useIsDesk();
  const route = useThreadRoute(routeId);
  const { title, subtitle } = useThreadHeading(route);
  const actions = route && role !== 'driver' && <ThreadActions route={route} />;

  if (!isDesk) {
    return (
      <Screen title={title} subtitle={subtitle} back="/messages" actions={actions} scroll={false}>
        <Column grow style={styles.aboveEdge}>
          <Conversation routeId={routeId} />
        </Column>
      </Screen>
    );
  }
  return (
    <Card grow>
      <Row>
        <Column grow gap="none">
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <Text variant="small" muted>
            {subtitle}
          </Text>
        </Column>
        {actions}
      </Row>
      <Divider />
      <Conversation routeId={routeId} />
    </Card>
  );
}

/** An old route's thread is no longer listed, but still opens from its link. */
function useThreadRoute(id: string) {
  const { data: threads } = useThreads();
  const listed = threads?.find(({ route }) => route.id === id)?.route;
  const unlisted = useRead(routesApi.get, threads && !listed ? { params: { id } } : null);
  return listed ?? unlisted.data;
}

const styles = StyleSheet.create({ aboveEdge: { paddingBottom: space.md } });
