import { isErrorCode } from '@drumbun/shared/errors/catalogue';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { errorText } from '../../i18n/errors';

interface Props<Typed extends FieldValues, Name extends Path<Typed>, Valid> {
  form: { control: Control<Typed, unknown, Valid> };
  name: Name;
  children(
    field: Omit<ControllerRenderProps<Typed, Name>, 'name'> & { error?: string },
  ): ReactElement;
}

/** Hands one field's value, error and handlers to the control that draws it. */
export function Bound<Typed extends FieldValues, Name extends Path<Typed>, Valid>({
  form,
  name,
  children,
}: Props<Typed, Name, Valid>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const message = fieldState.error?.message;
  return children({
    ...field,
    error: isErrorCode(message) ? errorText({ code: message }) : message,
  });
}
