import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { usePrivacyText } from '../text';

export type PrivacyTask = 'exportCustomer' | 'eraseCustomer' | 'deleteCompany';

interface Props {
  onExportAll(): unknown;
  onStart(task: PrivacyTask): void;
}

export function PrivacyView({ onExportAll, onStart }: Props) {
  const t = usePrivacyText();
  return (
    <Screen title={t('title')} back="/settings">
      <Card title={t('customer')} gap="xs">
        <List>
          <ListRow
            icon={UserSearch}
            title={t('exportCustomer')}
            subtitle={t('exportCustomerHint')}
            onPress={() => onStart('exportCustomer')}
          />
          <ListRow
            icon={UserX}
            tone="urgent"
            title={t('eraseCustomer')}
            subtitle={t('eraseCustomerHint')}
            onPress={() => onStart('eraseCustomer')}
          />
        </List>
      </Card>
      <Card title={t('company')} gap="xs">
        <List>
          <ListRow
            icon={Download}
            title={t('exportAll')}
            subtitle={t('exportAllHint')}
            onPress={onExportAll}
          />
          <ListRow
            icon={Trash2}
            tone="urgent"
            title={t('deleteCompany')}
            onPress={() => onStart('deleteCompany')}
          />
        </List>
      </Card>
    </Screen>
  );
}
