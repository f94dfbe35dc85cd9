import { Chips, type ChoiceProps } from './Chips';
import { Field, type FieldProps } from './Field';

/** One choice among a few, under a visible label. */
export function ChipsField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>) {
  return (
    <Field {...field}>
      <Chips label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
