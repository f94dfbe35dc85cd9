import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { useIsDesk } from '../../../theme/useIsDesk';
import type { Menu } from '../model/menu';
import { useSettingsText } from '../text';

interface Props {
  profile: ReactNode;
  menu: Menu;
  onOpen(page: string): void;
  onChangePassword(): void;
  onSignOut(): void;
}

export function SettingsView({ profile, menu, onOpen, onChangePassword, onSignOut }: Props) {
  const t = useSettingsText();
  const inColumns = useIsDesk() && menu.length > 0;

  const groups = menu.map(({ name, pages }) => (
    <Card key={name} title={t(`group.${name}`)} gap="xs">
      <List>
        {pages.map((page) => (
          <ListRow
            key={page.name}
            icon={page.icon}
            title={t(page.name)}
            onPress={() => onOpen(page.name)}
          />
        ))}
      </List>
    </Card>
  ));
  const yours = (
    <Card title={t('group.you')} gap="xs">
      <List>
        <ListRow icon={LifeBuoy} title={t('help')} onPress={() => onOpen('help')} />
        <ListRow icon={KeyRound} title={t('changePassword')} onPress={onChangePassword} />
        <ListRow icon={LogOut} tone="urgent" title={t('signOut')} onPress={onSignOut} />
      </List>
    </Card>
  );

  return (
    <Screen title={t('title')} wide={inColumns}>
      {inColumns ? (
        <Row align="flex-start" gap="lg">
          <Column grow gap="lg">
            {profile}
            {yours}
          </Column>
          <Column grow gap="lg">
            {groups[0]}
          </Column>
          <Column grow gap="lg">
            {groups.slice(1)}
          </Column>
        </Row>
      ) : (
        <>
          {profile}
          {groups}
          {yours}
        </>
      )}
    </Screen>
  );
}
