import type { Point } from '@drumbun/shared/contracts/common';
import { depotsApi, type Depot } from '@drumbun/shared/contracts/fleet';
import { pointOf } from '@drumbun/shared/rules/geo';
import { useController } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { PointField } from '../../../components/map/PointField';
import { RecordSheet } from '../../../components/records/RecordSheet';
import { useRecordEditor, type EditorProps } from '../../../components/records/useRecordEditor';
import { TextField } from '../../../components/ui/TextField';
import { useFleetText } from '../text';

export function DepotSheet(props: EditorProps<Depot>) {
  const t = useFleetText();
  const editor = useRecordEditor(depotsApi, { name: '', address: '' }, props);
  const { form } = editor;
  const lat = useController({ control: form.control, name: 'lat' });
  const lon = useController({ control: form.control, name: 'lon' });
  const depot = props.record;

  function place(point: Point) {
    lat.field.onChange(point.lat);
    lon.field.onChange(point.lon);
  }

  return (
    <RecordSheet
      title={t(depot ? 'editDepot' : 'addDepot')}
      editor={editor}
      removal={depot && { title: t('removeTitle', { name: depot.name }), body: t('removeBody') }}
    >
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('name')} />}
      </Bound>
      <Bound form={form} name="address">
        {(field) => <TextField {...field} label={t('address')} />}
      </Bound>
      <PointField
        value={pointOf({ lat: lat.field.value, lon: lon.field.value })}
        onChange={place}
        error={lat.fieldState.error && t('placeDepot')}
      />
    </RecordSheet>
  );
}
