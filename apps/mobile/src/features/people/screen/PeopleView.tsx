import type { User } from '@drumbun/shared/contracts/users';
import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Pill } from '../../../components/ui/Pill';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common';
import type { Query } from '../../../store/queries';
import { usePeopleText } from '../text';

const ICONS = { admin: ShieldCheck, dispatcher: Headset, driver: Truck };

interface Props {
  people: Query<User[]>;
  onAdd(): void;
  onOpen(id: string): void;
}

export function PeopleView({ people, onAdd, onOpen }: Props) {
  const t = usePeopleText();
  const common = useCommonText();

  function standingOf({ active, invited }: User) {
    if (!active) return <Pill tone="quiet" label={t('inactive')} />;
    return invited ? <Pill tone="warning" label={t('invited')} /> : undefined;
  }

  return (
    <Screen
      title={t('title')}
      back="/settings"
      footer={<Button main icon={Plus} label={t('add')} onPress={onAdd} />}
    >
      <Loaded query={people}>
        {(list) => (
          <Card>
            <List>
              {[...list]
                .sort((a, b) => Number(b.active) - Number(a.active))
                .map((person) => (
                  <ListRow
                    key={person.id}
                    icon={ICONS[person.role]}
                    tone={person.active ? 'calm' : 'quiet'}
                    title={person.name}
                    subtitle={`${common(`role.${person.role}`)} · ${person.email}`}
                    trailing={standingOf(person)}
                    onPress={() => onOpen(person.id)}
                  />
                ))}
            </List>
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
