import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { requestedAt } from '@drumbun/shared/rules/stops';
import { useState } from 'react';
import { PhotoThumb } from '../../../components/PhotoThumb';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Checkbox } from '../../../components/ui/Checkbox';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { colors } from '../../../theme/theme';
import type { ChosenJobs } from '../hooks/useChosenJobs';
import { labelAmong, type Job } from '../model/visits';
import { useVisitText } from '../text/visit';

/** A depot may hand over a hundred orders at once. */
const SHOWN_AT_FIRST = 4;

export function JobList({ jobs, chosen }: { jobs: Job[]; chosen: ChosenJobs }) {
  const t = useVisitText();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  return (
    <Column gap="sm">
      {jobs.slice(0, limit).map((job) => (
        <JobRow
          key={job.stop.id}
          job={job}
          label={labelAmong(jobs, job)}
          chosen={jobs.length > 1 ? chosen : undefined}
        />
      ))}
      {jobs.length > limit && (
        <Button
          plain
          label={t('showAll', { total: jobs.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Column>
  );
}

function JobRow({ job, label, chosen }: { job: Job; label: string; chosen?: ChosenJobs }) {
  const t = useVisitText();
  const common = useCommonText();
  const format = useFormat();
  const { stop, order } = job;
  const { parcels } = order;
  const photo = order.photos.filter(({ kind }) => kind === 'parcel').at(-1);
  const asked = requestedAt(stop, order);
  const notes = [
    order.notes,
    asked?.from && t('askedFrom', { time: format.dateTime(asked.from, stop.timeZone) }),
    asked?.to && t('askedTo', { time: format.dateTime(asked.to, stop.timeZone) }),
  ].filter(Boolean);

  const facts = (
    <Column grow gap="none">
      <Text variant="strong">
        {common('pieces', { count: piecesOf(parcels) })} · {format.kg(weightOf(parcels))}
      </Text>
      <Text variant="small" muted>
        {dotted([label, ...parcels.map((each) => each.description)])}
      </Text>
      {order.payments
        .filter(({ stopId }) => stopId === stop.id)
        .map(({ id, method, amount, currency }) => (
          <Text key={id} variant="label" color={colors.primaryDark}>
            {common(`method.${method}`)}
            {method !== 'free' && ` · ${format.money(amount, currency)}`}
          </Text>
        ))}
    </Column>
  );

  return (
    <Column gap="sm">
      <Row>
        {chosen ? (
          <Column grow>
            <Checkbox
              label={label}
              value={chosen.jobs.includes(job)}
              onChange={(ticked) => chosen.choose(job, ticked)}
            >
              {facts}
            </Checkbox>
          </Column>
        ) : (
          facts
        )}
        {photo && <PhotoThumb key={photo.id} photo={photo} />}
      </Row>
      {notes.length > 0 && <Banner tone="quiet" text={notes.join('\n')} />}
    </Column>
  );
}
