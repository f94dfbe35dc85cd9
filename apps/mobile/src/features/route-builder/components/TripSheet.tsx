import { depotsApi, vansApi } from '@drumbun/shared/contracts/fleet';
import type { Terminus } from '@drumbun/shared/contracts/route';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ChipsField } from '../../../components/ui/ChipsField';
import { MomentField } from '../../../components/ui/DateField';
import { Row } from '../../../components/ui/Layout';
import { SelectField } from '../../../components/ui/SelectField';
import { Sheet } from '../../../components/ui/Sheet';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { DepotSheet } from '../../fleet/components/DepotSheet';
import type { Trip } from '../model/trip';
import { useBuilderText } from '../text';

interface Props {
  trip: Trip;
  /** Where and when it left can no longer change. */
  started?: boolean;
  /** For a plan that has several vans. */
  withoutVan?: boolean;
  onSave(changes: Partial<Trip>): unknown;
  onClose(): void;
}

export function TripSheet({ trip, started, withoutVan, onSave, onClose }: Props) {
  const t = useBuilderText();
  const common = useCommonText();
  const format = useFormat();
  const depots = useRead(depotsApi.list, {}).data ?? [];
  const vans = useRead(vansApi.list, {}).data ?? [];
  const [changes, setChanges] = useState<Partial<Trip>>({});
  const [openedAt] = useState(() => new Date().toISOString());
  const [addingDepot, setAddingDepot] = useState(false);
  const { depot, end, startAt, vanId, crew } = { ...trip, ...changes };
  const change = (more: Partial<Trip>) => setChanges({ ...changes, ...more });

  /** The chosen place stays on offer even if it is a bare point or a removed depot. */
  const placesWith = (chosen: Terminus | null) =>
    [chosen ?? [], depots.filter(({ id }) => id !== chosen?.id)].flat().map((place: Terminus) => ({
      value: place,
      label: place.name ?? `${place.lat}, ${place.lon}`,
    }));

  async function save() {
    if (Object.keys(changes).length > 0) await onSave(changes);
    onClose();
  }

  return (
    <Sheet
      title={t(withoutVan ? 'startAndEnd' : 'trip')}
      onClose={onClose}
      footer={<Button main label={common('save')} onPress={save} />}
    >
      {!started && (
        <>
          <Row align="flex-end">
            <SelectField
              grow
              label={t('depot')}
              options={placesWith(depot)}
              value={depot}
              onChange={(next) => change({ depot: next })}
            />
            <Button
              iconOnly
              icon={Plus}
              label={t('addDepot')}
              onPress={() => setAddingDepot(true)}
            />
          </Row>
          <MomentField
            label={t('startAt')}
            value={startAt ?? openedAt}
            onChange={(next) => next && change({ startAt: next })}
          />
        </>
      )}
      <SelectField
        label={t('end')}
        options={[{ value: null, label: t('lastStop') }, ...placesWith(end)]}
        value={end}
        onChange={(next) => change({ end: next })}
      />
      {!withoutVan && (
        <SelectField
          label={t('van')}
          options={[
            { value: null, label: t('noVan') },
            ...vans.map((van) => ({
              value: van.id,
              label: van.plate,
              detail: format.kg(van.capacityKg),
            })),
          ]}
          value={vanId}
          onChange={(next) => change({ vanId: next })}
        />
      )}
      <ChipsField
        label={t('crew')}
        hint={t('crewHint')}
        options={([1, 2] as const).map((value) => ({ value, label: t(`crew.${value}`) }))}
        value={crew}
        onChange={(next) => change({ crew: next })}
      />
      {addingDepot && (
        <DepotSheet
          onSaved={(added) => change({ depot: added })}
          onClose={() => setAddingDepot(false)}
        />
      )}
    </Sheet>
  );
}
