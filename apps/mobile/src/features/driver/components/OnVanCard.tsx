import { piecesOf } from '@drumbun/shared/rules/parcels';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { OrderStatusPill } from '../../../components/StatusPill';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { useCommonText } from '../../../i18n/common';
import type { Job } from '../model/visits';
import { useRouteText } from '../text/route';

/** Parcels with no stop ahead of them. A row unloads one, and the button all. */
export function OnVanCard({ jobs, onUnload }: { jobs: Job[]; onUnload(jobs: Job[]): void }) {
  const t = useRouteText();
  const common = useCommonText();
  if (jobs.length === 0) return null;
  return (
    <Card title={t('onVan')} gap="sm">
      <List>
        {jobs.map((job) => (
          <ListRow
            key={job.stop.id}
            title={job.order.recipient.name}
            subtitle={`${job.order.awb} · ${common('pieces', { count: piecesOf(job.order.parcels) })}`}
            trailing={<OrderStatusPill status={job.order.status} />}
            onPress={() => onUnload([job])}
          />
        ))}
      </List>
      <Button icon={Warehouse} label={t('leaveAtDepot')} onPress={() => onUnload(jobs)} />
    </Card>
  );
}
