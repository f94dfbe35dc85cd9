import { partnersApi } from '@drumbun/shared/contracts/partners';
import { formatPhone } from '@drumbun/shared/rules/phone';
import Handshake from 'lucide-react-native/icons/handshake';
import { RecordsScreen } from '../../../components/records/RecordsScreen';
import { useRead } from '../../../store/queries';
import { PartnerSheet } from '../components/PartnerSheet';
import { usePartnersText } from '../text';

export function PartnersScreen() {
  const t = usePartnersText();
  const partners = useRead(partnersApi.list, {});
  return (
    <RecordsScreen
      title={t('title')}
      addLabel={t('add')}
      empty={{ drawing: 'van', title: t('emptyTitle'), body: t('emptyBody') }}
      icon={Handshake}
      records={partners}
      describe={({ name, contactPhone }) => ({ title: name, subtitle: formatPhone(contactPhone) })}
      Editor={PartnerSheet}
    />
  );
}
