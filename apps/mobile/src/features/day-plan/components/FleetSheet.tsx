import { vansApi, type Van } from '@drumbun/shared/contracts/fleet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Checkbox } from '../../../components/ui/Checkbox';
import { ChipsField } from '../../../components/ui/ChipsField';
import { Column, Row } from '../../../components/ui/Layout';
import { Loaded } from '../../../components/ui/Loaded';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { VanSheet } from '../../fleet/components/VanSheet';
import { withDriver, type Fleet } from '../model/fleet';
import { usePlanText } from '../text';
import { DriverButton } from './DriverButton';

const HOUR_LIMITS = [8, 10, 12];

interface Props {
  fleet: Fleet;
  onChange(changes: Partial<Fleet>): void;
  onClose(): void;
}

export function FleetSheet({ fleet, onChange, onClose }: Props) {
  const t = usePlanText();
  const common = useCommonText();
  const format = useFormat();
  const vans = useRead(vansApi.list, {});
  const [adding, setAdding] = useState(false);

  function setGoing({ id }: Van, goes: boolean) {
    const others = fleet.vans.filter(({ vanId }) => vanId !== id);
    onChange({ vans: goes ? [...others, { vanId: id }] : others });
  }

  function plateOf(driverId: string) {
    const seat = fleet.vans.find((each) => each.driverId === driverId);
    return vans.data?.find(({ id }) => id === seat?.vanId)?.plate;
  }

  function rowOf(van: Van) {
    const seat = fleet.vans.find(({ vanId }) => vanId === van.id);
    return (
      <Row key={van.id} role="group" aria-label={van.plate}>
        <View style={styles.van}>
          <Checkbox label={van.plate} value={!!seat} onChange={(goes) => setGoing(van, goes)}>
            <Column grow gap="none">
              <Text variant="strong">{van.plate}</Text>
              <Text variant="small" muted>
                {format.kg(van.capacityKg)}
              </Text>
            </Column>
          </Checkbox>
        </View>
        {seat && (
          <DriverButton
            plate={van.plate}
            driverId={seat.driverId}
            plateOf={plateOf}
            onChoose={(driverId) => onChange({ vans: withDriver(fleet.vans, seat, driverId) })}
          />
        )}
      </Row>
    );
  }

  return (
    <Sheet
      title={t('fleet')}
      onClose={onClose}
      footer={<Button main label={common('done')} onPress={onClose} />}
    >
      <ChipsField
        label={t('goal')}
        hint={t(`hint.${fleet.goal}`)}
        options={(['share-work', 'fewest-vans'] as const).map((value) => ({
          value,
          label: t(`goal.${value}`),
        }))}
        value={fleet.goal}
        onChange={(goal) => onChange({ goal })}
      />
      <ChipsField
        label={t('maxHours')}
        options={[
          { value: null, label: t('noLimit') },
          ...HOUR_LIMITS.map((value) => ({ value, label: format.duration(value * 60) })),
        ]}
        value={fleet.maxHours ?? null}
        onChange={(maxHours) => onChange({ maxHours })}
      />
      <Loaded query={vans}>{(all) => <Column gap="sm">{all.map(rowOf)}</Column>}</Loaded>
      <Button icon={Plus} label={t('addVan')} onPress={() => setAdding(true)} />
      {adding && (
        <VanSheet onSaved={(van) => setGoing(van, true)} onClose={() => setAdding(false)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ van: { width: '46%' } });
