export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm; empty when unset. */
  value: string;
  onChange(value: string): void;
}
