import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from '../ui/Banner';

/** Why the form could not be saved. */
export function FormError<Typed extends FieldValues, Valid>({
  form,
}: {
  form: { control: Control<Typed, unknown, Valid> };
}) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Banner tone="urgent" text={message} /> : null;
}
