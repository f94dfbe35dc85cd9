import { stopsApi, type Conflict } from '@drumbun/shared/contracts/stops';
import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { ActionRow } from '../../../components/ui/ActionRow';
import { Card } from '../../../components/ui/Card';
import { List } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useSend } from '../../../store/queries';
import { useRoutesText } from '../../routes/text';
import { useHistoryText } from '../text';

export function ConflictsCard({ conflicts }: { conflicts: Conflict[] }) {
  const t = useHistoryText();
  const routes = useRoutesText();
  const format = useFormat();
  const send = useSend();
  if (conflicts.length === 0) return null;
  return (
    <Card title={t('conflicts')} gap="xs">
      <Text variant="small" muted>
        {t('conflictsBody')}
      </Text>
      <List>
        {conflicts.map(({ id, orderId, awb, action, kind, userName, at }) => (
          <ActionRow
            key={id}
            icon={GitCompareArrows}
            tone="urgent"
            title={`${awb} · ${routes(`action.${action}`)}`}
            subtitle={`${userName}, ${format.dateTime(at)}: ${t(`conflict.${kind}`)}`}
            onPress={() => router.push(`/orders/${orderId}`)}
            action={{
              label: t('resolve'),
              onPress: () => send(stopsApi.resolveConflict, { params: { id } }),
            }}
          />
        ))}
      </List>
    </Card>
  );
}
