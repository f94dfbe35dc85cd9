import { weightOf } from '@drumbun/shared/rules/parcels';
import { useState, type ComponentType } from 'react';
import { List, ListRow } from '../../../../components/ui/List';
import { Sheet } from '../../../../components/ui/Sheet';
import { useFormat } from '../../../../i18n/useFormat';
import { owedAt } from '../../model/money';
import { labelAmong, type Job } from '../../model/visits';
import { useVisitText } from '../../text/visit';
import type { JobSheetProps, JobsSheetProps } from './props';

/** Where an address has several orders, asks which one a sheet is for. */
export function forOneOrder(JobSheet: ComponentType<JobSheetProps>) {
  return function OrderChoice({ jobs, onClose }: JobsSheetProps) {
    const t = useVisitText();
    const format = useFormat();
    const [stopId, setStopId] = useState<string>();
    const chosen = jobs.find(({ stop }) => jobs.length === 1 || stop.id === stopId);
    if (chosen) return <JobSheet job={chosen} onClose={onClose} />;

    const owed = (job: Job) => t('owed', { sum: format.money(owedAt(job), job.order.currency) });
    return (
      <Sheet title={t('whichOrder')} onClose={onClose}>
        <List>
          {jobs.map((job) => (
            <ListRow
              key={job.stop.id}
              title={labelAmong(jobs, job)}
              subtitle={`${format.kg(weightOf(job.order.parcels))} · ${owed(job)}`}
              onPress={() => setStopId(job.stop.id)}
            />
          ))}
        </List>
      </Sheet>
    );
  };
}
