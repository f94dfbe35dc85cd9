import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { colors } from '../../../theme/theme';
import { useBuilderText } from '../../route-builder/text';
import { useDrivers } from '../hooks/useDrivers';
import { usePlanText } from '../text';

interface Props {
  plate: string;
  driverId: string | null | undefined;
  /** The van that a driver has in this plan, if any. */
  plateOf(driverId: string): string | undefined;
  onChoose(driverId: string): void;
}

export function DriverButton(props: Props) {
  const t = usePlanText();
  const driver = useDrivers().find(({ id }) => id === props.driverId);
  const [open, setOpen] = useState(false);

  function choose(id: string) {
    setOpen(false);
    props.onChoose(id);
  }

  return (
    <>
      <Button
        grow
        tone={driver ? 'quiet' : 'warning'}
        label={driver?.name ?? t('chooseDriver')}
        onPress={() => setOpen(true)}
      />
      {open && <DriverChooser {...props} onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DriverChooser(props: Props & { onClose(): void }) {
  const { plate, driverId, plateOf, onChoose, onClose } = props;
  const t = usePlanText();
  const builder = useBuilderText();
  const drivers = useDrivers();

  return (
    <Sheet title={t('driverOf', { plate })} onClose={onClose}>
      {drivers.length === 0 && <Text muted>{builder('noDrivers')}</Text>}
      <List>
        {drivers.map(({ id, name }) => {
          const theirs = plateOf(id);
          return (
            <ListRow
              key={id}
              icon={UserRound}
              tone={theirs ? 'quiet' : 'calm'}
              title={name}
              subtitle={theirs && t('drives', { plate: theirs })}
              trailing={id === driverId && <Check size={20} color={colors.primaryDark} />}
              onPress={() => onChoose(id)}
            />
          );
        })}
      </List>
    </Sheet>
  );
}
