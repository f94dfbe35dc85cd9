import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonText } from '../../i18n/common';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import type { RecordEditor } from './useRecordEditor';

interface Props<Typed extends FieldValues, Valid> {
  title: string;
  editor: RecordEditor<Typed, Valid>;
  /** What to ask before removing; absent for an entry that is not saved yet. */
  removal?: { title: string; body: string };
  children: ReactNode;
}

export function RecordSheet<Typed extends FieldValues, Valid>({
  title,
  editor,
  removal,
  children,
}: Props<Typed, Valid>) {
  const common = useCommonText();
  const [removing, setRemoving] = useState(false);
  return (
    <FormSheet title={title} form={editor.form} onClose={editor.close}>
      {children}
      {removal && (
        <Button plain tone="urgent" label={common('remove')} onPress={() => setRemoving(true)} />
      )}
      {removal && removing && (
        <Confirm
          {...removal}
          confirmLabel={common('remove')}
          onConfirm={editor.remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
