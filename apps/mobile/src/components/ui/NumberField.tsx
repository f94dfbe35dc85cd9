import { useState } from 'react';
import { useLanguage } from '../../i18n/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Null when empty; NaN when it is not a number, which every schema refuses. */
  onChange(value: number | null): void;
}

/** Takes a decimal comma or point. "1.500" could mean two numbers, unless a whole one is asked for. */
function parseTyped(typed: string, whole: boolean) {
  const bare = typed.replace(/\s/g, '');
  if (!bare) return null;
  if (whole && /^[1-9]\d{0,2}([.,]\d{3})+$/.test(bare)) return Number(bare.replace(/[.,]/g, ''));
  return /^\d*[.,]?\d{0,2}$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}

export function NumberField({ value = null, onChange, ...field }: Props) {
  const separator = useLanguage() === 'ro' ? ',' : '.';
  const whole = field.inputMode === 'numeric';
  const [typed, setTyped] = useState('');
  const shown = Object.is(parseTyped(typed, whole), value)
    ? typed
    : String(value ?? '').replace('.', separator);

  function type(text: string) {
    setTyped(text);
    onChange(parseTyped(text, whole));
  }

  return (
    <TextField inputMode="decimal" selectTextOnFocus {...field} value={shown} onChange={type} />
  );
}
