import { FlashList } from '@shopify/flash-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Divider } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import type { QueuedItem } from '../../../services/queue/kinds';
import { space } from '../../../theme/theme';
import { ConnectionNotice } from '../components/Notices';
import { QueueRow } from '../components/QueueRow';
import { useQueueText } from '../text/queue';

interface Props {
  items: QueuedItem[];
  onSend(): Promise<void>;
  onDismiss(items: QueuedItem[]): void;
}

export function QueueView({ items, onSend, onDismiss }: Props) {
  const t = useQueueText();
  const send = items.some(({ state }) => state === 'waiting') && (
    <Button main icon={CloudUpload} label={t('sendNow')} onPress={onSend} />
  );
  const refused = items.filter(({ state }) => state === 'rejected');
  const dismissAll = refused.length > 1 && (
    <Button tone="urgent" label={t('dismissAll')} onPress={() => onDismiss(refused)} />
  );
  return (
    <Screen title={t('title')} back="/my-route" scroll={false} footer={send}>
      <ConnectionNotice />
      {dismissAll}
      {items.length === 0 ? (
        <EmptyState drawing="done" title={t('emptyTitle')} body={t('emptyBody')} />
      ) : (
        <Card grow style={styles.list}>
          <FlashList
            // Its rows hold nothing to focus, and a keyboard must still scroll it.
            tabIndex={0}
            data={items}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => <QueueRow item={item} onDismiss={() => onDismiss([item])} />}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: space.xs, marginBottom: space.sm } });
