import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format as formatDate } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { inputStyles } from '../../components/ui/Field';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useCommonText } from '../../i18n/common';
import { useFormat } from '../../i18n/useFormat';
import type { DateInputProps } from '../DateInput';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const common = useCommonText();
  const format = useFormat();
  const [spinning, setSpinning] = useState<Date | null>(null);

  function choose(date: Date) {
    setSpinning(null);
    onChange(formatDate(date, PATTERNS[mode]));
  }

  function open() {
    const current = value ? parse(value, PATTERNS[mode], new Date()) : new Date();
    if (Platform.OS !== 'android') return setSpinning(current);
    DateTimePickerAndroid.open({
      value: current,
      mode,
      is24Hour: true,
      onValueChange: (_, date) => choose(date),
    });
  }

  const shown = mode === 'date' && value ? format.day(value) : value;
  return (
    <>
      <Touchable aria-label={`${label} ${shown}`} onPress={open} style={inputStyles.box}>
        <Text muted={!value}>{shown || common('choose')}</Text>
      </Touchable>
      {spinning && (
        <Sheet
          title={label}
          onClose={() => setSpinning(null)}
          footer={<Button main label={common('done')} onPress={() => choose(spinning)} />}
        >
          <DateTimePicker
            value={spinning}
            mode={mode}
            display="spinner"
            onValueChange={(_, date) => setSpinning(date)}
          />
        </Sheet>
      )}
    </>
  );
}
