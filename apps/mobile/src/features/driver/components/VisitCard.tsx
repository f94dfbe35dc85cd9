import { addressOf } from '@drumbun/shared/rules/address';
import { whatsAppLink } from '@drumbun/shared/rules/links';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { isOpen } from '@drumbun/shared/rules/stops';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/Services';
import { useCopy } from '../../../store/offline';
import { LegLine } from '../../routes/components/LegLine';
import type { ChosenJobs } from '../hooks/useChosenJobs';
import { useVisitWords } from '../hooks/useVisitWords';
import { directionsTo, type Visit } from '../model/visits';
import { useVisitText } from '../text/visit';
import { JobList } from './JobList';
import { AmountDue } from './Sums';
import { QuickAction } from './QuickAction';
import { VisitPills } from './VisitPills';

interface Props {
  visit: Visit;
  total: number;
  chosen: ChosenJobs;
  /** What else can be done here. */
  children: ReactNode;
}

export function VisitCard({ visit, total, chosen, children }: Props) {
  const t = useVisitText();
  const { titleOf, timeOf } = useVisitWords();
  const { openLink, navigateTo } = useServices();
  const { stop, party, number } = visit;
  const depot = useCopy()?.depots.find(({ id }) => id === stop.depotId);
  const address = party ? addressOf(party) : depot?.address;

  return (
    <Card role="region" aria-label={t('stopOf', { number, total })}>
      <Row wrap justify="space-between">
        <Row wrap>
          <VisitPills visit={visit} />
        </Row>
        <Text variant="label" muted>
          {timeOf(visit)}
        </Text>
      </Row>
      <Column gap="xs">
        <Text
          role="heading"
          aria-level={2}
          variant={visit.jobs.length > 1 && party ? 'heading' : 'title'}
        >
          {titleOf(visit)}
        </Text>
        {!!address && <Text selectable>{address}</Text>}
        {party && (
          <Text selectable muted>
            {formatPhone(party.phone)}
          </Text>
        )}
        {isOpen(stop) && stop.legKm > 0 && <LegLine {...stop} />}
      </Column>
      <Row align="stretch">
        {party && (
          <>
            <QuickAction
              icon={Phone}
              label={t('call')}
              onPress={() => openLink(`tel:${party.phone}`)}
            />
            <QuickAction
              icon={MessageCircle}
              label="WhatsApp"
              onPress={() => openLink(whatsAppLink(party.phone))}
            />
          </>
        )}
        <QuickAction
          icon={Navigation}
          label={t('navigate')}
          onPress={() => navigateTo(directionsTo(visit))}
        />
      </Row>
      <JobList jobs={visit.jobs} chosen={chosen} />
      {party && <AmountDue jobs={chosen.jobs} />}
      {visit.awaitsPickup ? <Banner tone="warning" text={t('awaitsPickup')} /> : children}
    </Card>
  );
}
