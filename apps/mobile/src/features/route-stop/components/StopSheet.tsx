import type { Route } from '@drumbun/shared/contracts/route';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Handshake from 'lucide-react-native/icons/handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import type { Visit } from '../../routes/model/visits';
import { useStopText } from '../text';
import { GiveToPartnerSheet } from './GiveToPartnerSheet';
import { MoveOrdersSheet, RemoveOrdersSheet } from './LeavingOrders';
import { PartnerOutcome } from './PartnerOutcome';
import { PinSheet } from './PinSheet';
import { StopFacts } from './StopFacts';
import { VisitChooser } from './VisitChooser';

interface Props {
  route: Route;
  visit: Visit;
  /** The van's open visits, in their order. */
  vanVisits: Visit[];
  onMove(visitId: string, toIndex: number): void;
  onClose(): void;
}

/** One stop of a route, and all that the office can do about it. */
export function StopSheet({ route, visit, vanVisits, onMove, onClose }: Props) {
  const t = useStopText();
  const words = useVisitWords();
  const [step, setStep] = useState<'pin' | 'position' | 'partner' | 'move' | 'remove'>();
  const { stop } = visit;
  const position = vanVisits.findIndex(({ stops }) => stops.some(({ id }) => id === stop.id));
  const onVan = vanVisits[position];
  const next = { routeId: route.id, onDone: onClose, onClose: () => setStep(undefined) };

  return (
    <Sheet title={words.title(visit)} onClose={onClose}>
      <StopFacts visit={visit} onLeave={onClose} />
      {isOpen(stop) && !isByVan(stop) && <PartnerOutcome visit={visit} />}
      {isOpen(stop) && (
        <List>
          {stop.side && (
            <ListRow
              icon={MapPin}
              title={t(stop.lat === null ? 'placePin' : 'movePin')}
              onPress={() => setStep('pin')}
            />
          )}
          {onVan && (
            <ListRow
              icon={ArrowUpDown}
              title={t('reposition')}
              onPress={() => setStep('position')}
            />
          )}
          {onVan && (
            <ListRow icon={Handshake} title={t('toPartner')} onPress={() => setStep('partner')} />
          )}
          <ListRow icon={ArrowRightLeft} title={t('moveOrder')} onPress={() => setStep('move')} />
          <ListRow
            icon={CircleMinus}
            tone="urgent"
            title={t('remove')}
            onPress={() => setStep('remove')}
          />
        </List>
      )}
      {step === 'pin' && stop.side && (
        <PinSheet orderId={stop.orderId} side={stop.side} onClose={onClose} />
      )}
      {step === 'position' && onVan && (
        <VisitChooser
          title={t('repositionTitle')}
          visits={vanVisits}
          onClose={next.onClose}
          onChoose={(_, index) => {
            onMove(onVan.id, index);
            onClose();
          }}
        />
      )}
      {step === 'partner' && onVan && (
        <GiveToPartnerSheet visits={vanVisits.slice(position)} {...next} />
      )}
      {step === 'move' && <MoveOrdersSheet orders={visit.orders} {...next} />}
      {step === 'remove' && <RemoveOrdersSheet orders={visit.orders} {...next} />}
    </Sheet>
  );
}
