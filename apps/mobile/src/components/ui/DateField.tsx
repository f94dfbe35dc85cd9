import { dayIn, momentAt } from '@drumbun/shared/rules/calendar';
import { useFormat } from '../../i18n/useFormat';
import type { DateInputProps } from '../../services/DateInput';
import { useServices } from '../../services/Services';
import { Field, type FieldProps } from './Field';
import { Column, Row } from './Layout';

/** A calendar day or a time of day. */
export function DateField({ mode, value, onChange, ...field }: FieldProps & DateInputProps) {
  const { DateInput } = useServices();
  return (
    <Field {...field}>
      <DateInput label={field.label} mode={mode} value={value} onChange={onChange} />
    </Field>
  );
}

interface MomentProps extends FieldProps {
  value: string | null | undefined;
  onChange(value: string | null): void;
  /** The company's, unless given. */
  timeZone?: string;
  /** The time that a newly chosen day starts with. */
  defaultTime?: string;
}

/** An ISO moment, chosen as a day and a time in one zone. */
export function MomentField({
  value,
  onChange,
  timeZone,
  defaultTime = '08:00',
  ...field
}: MomentProps) {
  const { DateInput } = useServices();
  const format = useFormat();
  const zone = timeZone ?? format.timeZone;
  const day = value ? dayIn(zone, value) : '';
  const time = value ? format.time(value, zone) : '';

  return (
    <Field {...field}>
      <Row>
        <Column grow>
          <DateInput
            label={field.label}
            mode="date"
            value={day}
            onChange={(next) => onChange(next ? momentAt(zone, next, time || defaultTime) : null)}
          />
        </Column>
        <DateInput
          label={field.label}
          mode="time"
          value={time}
          onChange={(next) =>
            next && onChange(momentAt(zone, day || dayIn(zone, new Date()), next))
          }
        />
      </Row>
    </Field>
  );
}
