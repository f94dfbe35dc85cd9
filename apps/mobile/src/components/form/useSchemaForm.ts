import { AppError } from '@drumbun/shared/errors/app-error';
import { explainIssue } from '@drumbun/shared/errors/issues';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { errorText } from '../../i18n/errors';

export interface SchemaForm<Typed extends FieldValues, Valid> extends UseFormReturn<
  Typed,
  unknown,
  Valid
> {
  submit(): Promise<unknown>;
}

/** A form checked by the server's own schema. If `onValid` fails, the form says why and keeps all. */
export function useSchemaForm<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  onValid: (values: Valid) => unknown,
): SchemaForm<Typed, Valid> {
  const form = useForm<Typed, unknown, Valid>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, {
      error: (issue) => errorText(explainIssue(issue as z.core.$ZodIssue)),
    }),
  });

  const submit = form.handleSubmit(async (values) => {
    try {
      await onValid(values);
    } catch (error) {
      const fields =
        error instanceof AppError && error.code === 'INVALID' ? error.details.fields : [];
      for (const field of (fields ?? []) as { path: Path<Typed> }[]) {
        if (get(values, field.path) !== undefined)
          form.setError(field.path, { message: errorText(field) });
      }
      form.setError('root', { message: errorText(error) });
    }
  });

  return { ...form, submit: () => submit() };
}
