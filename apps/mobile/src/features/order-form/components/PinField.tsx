import type { Side } from '@drumbun/shared/contracts/common';
import { readPoint } from '@drumbun/shared/rules/geo';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { TextField } from '../../../components/ui/TextField';
import type { OrderForm } from '../model/values';
import { useOrderFormText } from '../text';

/** Text that holds no point makes the coordinates NaN, which the form refuses. */
export function PinField({ form, side }: { form: OrderForm; side: Side }) {
  const t = useOrderFormText();
  const lon = useWatch({ control: form.control, name: `${side}.lon` });
  const [typed, setTyped] = useState('');

  return (
    <Bound form={form} name={`${side}.lat`}>
      {({ value: lat, onChange, error, ...field }) => {
        const filledIn = lat == null ? '' : `${lat}, ${lon}`;
        return (
          <TextField
            {...field}
            label={t('pin')}
            autoCapitalize="none"
            autoCorrect={false}
            error={error && t('badPin')}
            value={Object.is(pointIn(typed).lat, lat) ? typed : filledIn}
            onChange={(text) => {
              const point = pointIn(text);
              setTyped(text);
              form.setValue(`${side}.lon`, point.lon, { shouldDirty: true, shouldValidate: true });
              onChange(point.lat);
            }}
          />
        );
      }}
    </Bound>
  );
}

const pointIn = (text: string) =>
  text.trim() ? (readPoint(text) ?? { lat: NaN, lon: NaN }) : { lat: null, lon: null };
