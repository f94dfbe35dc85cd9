import { useState } from 'react';
import { useLanguage } from '../../i18n/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Null when empty; NaN when it is not a number, which every schema refuses. */
  onChange(value: number | null): void;
}

/** Takes a decimal comma or point. "1.500" could mean either of two numbers, so it is neither. */
function parseTyped(typed: string) {
  const bare = typed.replace(/\s/g, '');
  if (!bare) return null;
  return /^\d*[.,]?\d{0,2}$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}

export function NumberField({ value = null, onChange, ...field }: Props) {
  const separator = useLanguage() === 'ro' ? ',' : '.';
  const [typed, setTyped] = useState('');
  const shown = Object.is(parseTyped(typed), value)
    ? typed
    : String(value ?? '').replace('.', separator);

  function type(text: string) {
    setTyped(text);
    onChange(parseTyped(text));
  }

  return (
    <TextField inputMode="decimal" selectTextOnFocus {...field} value={shown} onChange={type} />
  );
}
