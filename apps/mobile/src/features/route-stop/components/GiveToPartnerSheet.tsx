import { partnersApi } from '@drumbun/shared/contracts/partners';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useState } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Loaded } from '../../../components/ui/Loaded';
import { SelectField } from '../../../components/ui/SelectField';
import { Sheet } from '../../../components/ui/Sheet';
import { useCommonText } from '../../../i18n/common';
import { useRead, useSend } from '../../../store/queries';
import { useUser } from '../../../store/session';
import { PartnerSheet } from '../../partners/components/PartnerSheet';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import { stopIdsOf, type Visit } from '../../routes/model/visits';
import { useStopText } from '../text';

interface Props {
  routeId: string;
  /** The first visit to give, and those after it that the run may take in. */
  visits: Visit[];
  onDone(): void;
  onClose(): void;
}

export function GiveToPartnerSheet({ routeId, visits, onDone, onClose }: Props) {
  const t = useStopText();
  const common = useCommonText();
  const words = useVisitWords();
  const send = useSend();
  const isAdmin = useUser().role === 'admin';
  const partners = useRead(partnersApi.list, {});
  const [chosenId, setChosenId] = useState<string>();
  const [lastId, setLastId] = useState(visits[0]?.id);
  const [adding, setAdding] = useState(false);
  const partnerId = chosenId ?? partners.data?.[0]?.id;
  const stopIds = stopIdsOf(visits.slice(0, visits.findIndex(({ id }) => id === lastId) + 1));
  const add = { label: common('add'), onPress: () => setAdding(true) };

  const footer = !!partnerId && (
    <Button
      main
      label={t('give', { stops: common('stops', { count: stopIds.length }) })}
      disabled={stopIds.length === 0}
      onPress={() =>
        send(routesApi.setPartner, { params: { id: routeId }, body: { stopIds, partnerId } }).then(
          onDone,
        )
      }
    />
  );

  return (
    <Sheet title={t('toPartner')} onClose={onClose} footer={footer}>
      <Loaded query={partners}>
        {(list) =>
          list.length === 0 ? (
            <Banner tone="quiet" text={t('noPartners')} action={isAdmin ? add : undefined} />
          ) : (
            <>
              <SelectField
                label={t('partner')}
                options={list.map(({ id, name }) => ({ value: id, label: name }))}
                value={partnerId}
                onChange={setChosenId}
              />
              <SelectField
                label={t('through')}
                options={visits.map((visit) => ({
                  value: visit.id,
                  label: words.title(visit),
                  detail: words.where(visit),
                }))}
                value={lastId}
                onChange={setLastId}
              />
            </>
          )
        }
      </Loaded>
      {adding && <PartnerSheet onClose={() => setAdding(false)} />}
    </Sheet>
  );
}
