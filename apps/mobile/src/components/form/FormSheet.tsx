import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useCommonText } from '../../i18n/common';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { DiscardQuestion } from './DiscardQuestion';
import { FormError } from './FormError';
import type { SchemaForm } from './useSchemaForm';

interface Props<Typed extends FieldValues, Valid> {
  title: string;
  form: SchemaForm<Typed, Valid>;
  submitLabel?: string;
  destructive?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before dropping what was typed. */
export function FormSheet<Typed extends FieldValues, Valid>({
  title,
  form,
  submitLabel,
  destructive,
  onClose,
  children,
}: Props<Typed, Valid>) {
  const common = useCommonText();
  const { isDirty } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={
        <>
          <FormError form={form} />
          <Button
            main
            tone={destructive ? 'urgent' : 'calm'}
            label={submitLabel ?? common('save')}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      {asking && <DiscardQuestion onConfirm={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
