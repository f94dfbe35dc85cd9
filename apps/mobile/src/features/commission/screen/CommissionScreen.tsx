import { commissionApi, type CommissionRate } from '@drumbun/shared/contracts/commission';
import { usersApi } from '@drumbun/shared/contracts/users';
import { useState } from 'react';
import { Confirm } from '../../../components/ui/Confirm';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useFormat } from '../../../i18n/useFormat';
import { useRead, useSend } from '../../../store/queries';
import { RateSheet, type RateDraft } from '../components/RateSheet';
import { useCommissionText } from '../text';
import { CommissionView } from './CommissionView';

export function CommissionScreen() {
  const t = useCommissionText();
  const format = useFormat();
  const send = useSend();
  const query = useRead(commissionApi.list, {});
  const people = useRead(usersApi.list, {});
  const [draft, setDraft] = useState<RateDraft>();
  const [undoing, setUndoing] = useState<CommissionRate>();

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} back="/settings">
      <Loaded query={query}>
        {(rates) => (
          <Loaded query={people}>
            {(users) => (
              <CommissionView rates={rates} users={users} onChange={setDraft} onUndo={setUndoing} />
            )}
          </Loaded>
        )}
      </Loaded>
      {draft && <RateSheet {...draft} onClose={() => setDraft(undefined)} />}
      {undoing && (
        <Confirm
          title={t('undoTitle')}
          body={t('undoBody', { day: format.day(undoing.since) })}
          confirmLabel={t('undo')}
          onConfirm={() => send(commissionApi.remove, { params: { id: undoing.id } })}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </Screen>
  );
}
