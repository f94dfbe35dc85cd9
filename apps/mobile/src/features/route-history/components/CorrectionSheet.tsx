import { failReason } from '@drumbun/shared/contracts/order-events';
import { stopsApi, type StopCorrection } from '@drumbun/shared/contracts/stops';
import { SUCCESS_AT } from '@drumbun/shared/rules/stops';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ChipsField } from '../../../components/ui/ChipsField';
import { MomentField } from '../../../components/ui/DateField';
import { Divider } from '../../../components/ui/Layout';
import { SelectField } from '../../../components/ui/SelectField';
import { TextField } from '../../../components/ui/TextField';
import { useCommonText } from '../../../i18n/common';
import { newId } from '../../../services/newId';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { StopFacts } from '../../route-stop/components/StopFacts';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import type { Visit } from '../../routes/model/visits';
import { useRoutesText } from '../../routes/text';
import { useHistoryText } from '../text';

export function CorrectionSheet({ visit, onClose }: { visit: Visit; onClose(): void }) {
  const t = useHistoryText();
  const routes = useRoutesText();
  const common = useCommonText();
  const words = useVisitWords();
  const send = useSend();
  const toast = useToast();
  const [id] = useState(newId);
  const [stopId, setStopId] = useState(visit.id);
  const { kind, state, arrivedAt, timeZone } = visit.stop;

  const actions: StopCorrection['action'][] = [state === 'failed' ? SUCCESS_AT[kind] : 'failed'];
  if (kind === 'delivery') actions.push(state === 'depot' ? 'delivered' : 'depot');
  actions.push('retime', 'reopen');

  const blank = { id, action: actions[0], reason: 'other', note: '' };
  const form = useSchemaForm(stopsApi.correct.body, blank, async (body) => {
    await send(stopsApi.correct, { params: { id: stopId }, body });
    toast(t('corrected'));
    onClose();
  });
  const chosen = useWatch({ control: form.control, name: 'action' });

  return (
    <FormSheet title={words.title(visit)} form={form} submitLabel={t('correct')} onClose={onClose}>
      {visit.stops.length === 1 ? (
        <StopFacts visit={visit} onLeave={onClose} />
      ) : (
        <SelectField
          label={t('whichOrder')}
          options={visit.stops.map((stop, index) => ({
            value: stop.id,
            label: visit.orders[index]?.awb ?? '',
          }))}
          value={stopId}
          onChange={setStopId}
        />
      )}
      <Divider />
      <Bound form={form} name="action">
        {({ value, onChange }) => (
          <ChipsField
            label={t('whatHappened')}
            options={actions.map((action) => ({
              value: action,
              label:
                action === 'reopen' || action === 'retime' ? t(action) : routes(`action.${action}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      </Bound>
      {chosen === 'failed' && (
        <Bound form={form} name="reason">
          {({ value, onChange }) => (
            <SelectField
              label={t('failReason')}
              options={failReason.options.map((reason) => ({
                value: reason,
                label: common(`reason.${reason}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        </Bound>
      )}
      {chosen !== 'reopen' && (
        <Bound form={form} name="at">
          {({ value, onChange }) => (
            <MomentField
              label={t('when')}
              timeZone={timeZone}
              value={value ?? arrivedAt}
              onChange={(at) => at && onChange(at)}
            />
          )}
        </Bound>
      )}
      <Bound form={form} name="note">
        {(field) => <TextField {...field} label={t('why')} hint={t('whyHint')} />}
      </Bound>
    </FormSheet>
  );
}
