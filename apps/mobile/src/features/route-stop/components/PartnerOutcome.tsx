import { failReason, type FailReason } from '@drumbun/shared/contracts/order-events';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi, type StopAction } from '@drumbun/shared/contracts/stops';
import { SUCCESS_AT } from '@drumbun/shared/rules/stops';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { useCommonText } from '../../../i18n/common';
import { newId } from '../../../services/newId';
import { useSend } from '../../../store/queries';
import { stopIdsOf, type Visit } from '../../routes/model/visits';
import { useRoutesText } from '../../routes/text';
import { useStopText } from '../text';

/** A partner has no app, so the office records what it reports. */
export function PartnerOutcome({ visit }: { visit: Visit }) {
  const t = useStopText();
  const routes = useRoutesText();
  const common = useCommonText();
  const send = useSend();
  const [failing, setFailing] = useState(false);
  const success = SUCCESS_AT[visit.stop.kind];

  async function record(action: StopAction['action'], reason?: FailReason) {
    const at = new Date().toISOString();
    for (const { id } of visit.stops)
      await send(stopsApi.act, { params: { id }, body: { id: newId(), action, at, reason } });
  }

  const takeBack = () =>
    send(routesApi.setPartner, {
      params: { id: visit.stop.routeId },
      body: { stopIds: stopIdsOf([visit]), partnerId: null },
    });

  return (
    <Row>
      <Button
        grow
        icon={Check}
        label={routes(`action.${success}`)}
        onPress={() => record(success)}
      />
      <Button tone="urgent" label={routes('action.failed')} onPress={() => setFailing(true)} />
      <Button iconOnly tone="quiet" icon={Undo2} label={t('takeBack')} onPress={takeBack} />
      {failing && (
        <Sheet title={t('whyFailed')} onClose={() => setFailing(false)}>
          <List>
            {failReason.options.map((reason) => (
              <ListRow
                key={reason}
                title={common(`reason.${reason}`)}
                onPress={() => record('failed', reason)}
              />
            ))}
          </List>
        </Sheet>
      )}
    </Row>
  );
}
