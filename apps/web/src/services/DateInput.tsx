import type { DateInputProps } from '@drumbun/mobile/src/services/DateInput';
import { colors, fonts, layout, radius, space, typography } from '@drumbun/mobile/src/theme/theme';
import { useState, type CSSProperties } from 'react';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  // A year is typed digit by digit, and 0002 on the way to 2027 is not a choice yet.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      {...(mode === 'date' && { min: '2000-01-01', max: '2099-12-31' })}
      value={unfinished ?? value}
      onChange={({ target }) => {
        const { valid } = target.validity;
        setUnfinished(valid ? null : target.value);
        if (valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  height: layout.control,
  minWidth: 0,
  maxWidth: '100%',
  padding: `0 ${space.md}px`,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radius.sm,
  background: colors.surface,
  color: colors.text,
  font: `${typography.body.fontSize}px ${fonts.medium}`,
};
