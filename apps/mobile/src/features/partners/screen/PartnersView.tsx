import type { Partner } from '@drumbun/shared/contracts/partners';
import { formatPhone } from '@drumbun/shared/rules/phone';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List, ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import type { Query } from '../../../store/queries';
import { usePartnersText } from '../text';

interface Props {
  partners: Query<Partner[]>;
  onAdd(): void;
  onOpen(partner: Partner): void;
}

export function PartnersView({ partners, onAdd, onOpen }: Props) {
  const t = usePartnersText();
  return (
    <Screen
      title={t('title')}
      back="/settings"
      footer={<Button main icon={Plus} label={t('add')} onPress={onAdd} />}
    >
      <Loaded query={partners}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState drawing="van" title={t('emptyTitle')} body={t('emptyBody')} />
          ) : (
            <Card>
              <List>
                {list.map((partner) => (
                  <ListRow
                    key={partner.id}
                    icon={Handshake}
                    title={partner.name}
                    subtitle={formatPhone(partner.contactPhone)}
                    onPress={() => onOpen(partner)}
                  />
                ))}
              </List>
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}
