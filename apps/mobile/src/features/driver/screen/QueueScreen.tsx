import { useState } from 'react';
import { Confirm } from '../../../components/ui/Confirm';
import type { QueuedItem } from '../../../services/queue/kinds';
import { useOfflineWork } from '../../../store/offline';
import { useQueue } from '../../../store/queue';
import { useQueueText } from '../text/queue';
import { QueueView } from './QueueView';

export function QueueScreen() {
  const t = useQueueText();
  const { queue, keeper } = useOfflineWork();
  const all = useQueue();
  const [dismissing, setDismissing] = useState<QueuedItem[]>();
  const items = ['rejected', 'waiting'].flatMap((shown) =>
    all.filter(({ state }) => state === shown),
  );

  return (
    <>
      <QueueView
        items={items}
        onSend={() => queue.flush().then(() => keeper.refresh())}
        onDismiss={setDismissing}
      />
      {dismissing && (
        <Confirm
          title={t(dismissing.length > 1 ? 'dismissAllTitle' : 'dismissTitle')}
          body={t(dismissing.length > 1 ? 'dismissAllBody' : 'dismissBody')}
          confirmLabel={t('dismiss')}
          onConfirm={() => queue.discard(dismissing)}
          onClose={() => setDismissing(undefined)}
        />
      )}
    </>
  );
}
