import type { byId } from '@drumbun/shared/contracts/common';
import type { Contract } from '@drumbun/shared/contracts/endpoint';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { newId } from '../../services/newId';
import { useSend } from '../../store/queries';
import { useSchemaForm, type SchemaForm } from '../form/useSchemaForm';

type Call<Input> = Omit<Contract, 'params' | 'query' | 'body'> & Input;

interface RecordApi<Typed, Valid> {
  create: Call<{ body: z.ZodType }>;
  update: Call<{ params: typeof byId; body: z.ZodType<Valid, Typed> }>;
  archive: Call<{ params: typeof byId }>;
}

export interface RecordEditor<Typed extends FieldValues, Valid> {
  form: SchemaForm<Typed, Valid>;
  remove(): Promise<void>;
  close(): void;
}

export interface EditorProps<Saved> {
  /** Absent while adding one. */
  record?: Saved;
  onSaved?(record: Saved): void;
  onClose(): void;
}

/** Adds, changes or removes one entry of a short list, such as a van or a partner. */
export function useRecordEditor<Typed extends FieldValues, Valid extends FieldValues>(
  api: RecordApi<Typed, Valid>,
  blank: DefaultValues<NoInfer<Typed>>,
  { record, onSaved, onClose }: EditorProps<NoInfer<Valid> & { id: string }>,
): RecordEditor<Typed, Valid> {
  const send = useSend();
  const { create, update, archive }: RecordApi<unknown, unknown> = api;
  // Fixed while the form is open, so that saving again after a lost reply adds nothing.
  const [id] = useState(() => record?.id ?? newId());

  const form = useSchemaForm(api.update.body, { ...blank, ...record }, async (body) => {
    if (record) await send(update, { params: { id }, body });
    else await send(create, { body: { ...body, id } });
    onSaved?.({ ...body, id });
    onClose();
  });

  return { form, remove: () => send(archive, { params: { id } }).then(onClose), close: onClose };
}
