import type { FieldValues, Path } from 'react-hook-form';
import { PasswordField } from '../ui/TextField';
import { Bound } from './Bound';
import type { SchemaForm } from './useSchemaForm';

interface Props<Typed extends FieldValues, Valid> {
  form: SchemaForm<Typed, Valid>;
  label: string;
  hint: string;
}

/** A form's `password`, which is always its last field. */
export function NewPasswordField<Typed extends { password?: string }, Valid>({
  form,
  ...words
}: Props<Typed, Valid>) {
  return (
    <Bound form={form} name={'password' as Path<Typed>}>
      {(field) => <PasswordField {...field} {...words} isNew onSubmitEditing={form.submit} />}
    </Bound>
  );
}
