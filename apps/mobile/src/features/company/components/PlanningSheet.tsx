import { useWatch } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { Checkbox } from '../../../components/ui/Checkbox';
import { DateField } from '../../../components/ui/DateField';
import { Field } from '../../../components/ui/Field';
import { Row } from '../../../components/ui/Layout';
import { NumberField } from '../../../components/ui/NumberField';
import { SelectField } from '../../../components/ui/SelectField';
import { useSettingsForm, type SettingsSheetProps } from '../hooks/useSettingsForm';
import { useZones } from '../hooks/useZones';
import { useCompanyText } from '../text';

const DAYTIME = { from: '07:00', to: '22:00' };

export function PlanningSheet({ company, onClose }: SettingsSheetProps) {
  const t = useCompanyText();
  const { timeZone, serviceMinutes, doorHours } = company;
  const form = useSettingsForm({ timeZone, serviceMinutes, doorHours }, onClose);
  const anyHour = !useWatch({ control: form.control, name: 'doorHours' });
  const zones = useZones(timeZone).options;

  return (
    <FormSheet title={t('planning')} form={form} onClose={onClose}>
      <Bound form={form} name="timeZone">
        {(field) => <SelectField {...field} label={t('timeZone')} options={zones} />}
      </Bound>
      <Bound form={form} name="serviceMinutes">
        {(field) => <NumberField {...field} label={t('serviceMinutes')} />}
      </Bound>
      <Field label={t('doorHours')}>
        <Checkbox
          label={t('anyHour')}
          value={anyHour}
          onChange={(checked) =>
            form.setValue('doorHours', checked ? null : (doorHours ?? DAYTIME), {
              shouldDirty: true,
            })
          }
        />
      </Field>
      {!anyHour && (
        <Row align="flex-start">
          {(['from', 'to'] as const).map((end) => (
            <Bound key={end} form={form} name={`doorHours.${end}`}>
              {(field) => (
                <DateField {...field} value={field.value ?? ''} grow mode="time" label={t(end)} />
              )}
            </Bound>
          ))}
        </Row>
      )}
    </FormSheet>
  );
}
