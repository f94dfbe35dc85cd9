import { partnersApi } from '@drumbun/shared/contracts/partners';
import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { addressOf } from '@drumbun/shared/rules/address';
import { whatsAppLink } from '@drumbun/shared/rules/links';
import { isOpen } from '@drumbun/shared/rules/stops';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share2 from 'lucide-react-native/icons/share-2';
import { Button } from '../../../components/ui/Button';
import { Column, Divider, Row } from '../../../components/ui/Layout';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useDocuments } from '../../../hooks/useDocuments';
import { useServices } from '../../../services/Services';
import { useRead, useSend } from '../../../store/queries';
import { StopPills } from '../../routes/components/StopPills';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import { visitsOf } from '../../routes/model/visits';
import { usePartnerList } from '../hooks/usePartnerList';
import { useStopText } from '../text';
import { PartnerOutcome } from './PartnerOutcome';

interface Props {
  /** The route with only this partner's stops. */
  leg: Route;
  partner: { id: string; name: string };
  onClose(): void;
}

export function PartnerLegSheet({ leg, partner, onClose }: Props) {
  const t = useStopText();
  const words = useVisitWords();
  const send = useSend();
  const { share } = useDocuments();
  const { openLink } = useServices();
  const list = usePartnerList(leg);
  const partners = useRead(partnersApi.list, {}).data;
  const phone = partners?.find(({ id }) => id === partner.id)?.contactPhone;
  const visits = visitsOf(leg);
  const open = visits.filter(({ stop }) => isOpen(stop));
  const stillOnVan = open.some(({ orders }) => orders.some(({ holder }) => holder.id === leg.id));

  const handOver = () =>
    send(routesApi.handToPartner, { params: { id: leg.id }, body: { partnerId: partner.id } });

  const footer = open.length > 0 && (
    <>
      {stillOnVan && <Button icon={PackageCheck} label={t('handedOver')} onPress={handOver} />}
      <Row>
        <Button grow icon={Share2} label={t('shareList')} onPress={() => share(list)} />
        {!!phone && (
          <Button
            grow
            icon={MessageCircle}
            label="WhatsApp"
            onPress={() => openLink(whatsAppLink(phone, list))}
          />
        )}
      </Row>
    </>
  );

  return (
    <Sheet title={partner.name} onClose={onClose} footer={footer}>
      {visits.map((visit) => (
        <Column key={visit.id} role="group" aria-label={words.title(visit)} gap="sm">
          <Column gap="none">
            <Text variant="strong">{words.title(visit)}</Text>
            <Text variant="small" muted>
              {visit.party ? addressOf(visit.party) : words.where(visit)}
            </Text>
          </Column>
          {isOpen(visit.stop) ? <PartnerOutcome visit={visit} /> : <StopPills visit={visit} />}
          <Divider />
        </Column>
      ))}
    </Sheet>
  );
}
