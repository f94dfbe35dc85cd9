import { isOpen } from '@drumbun/shared/rules/stops';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Weight from 'lucide-react-native/icons/weight';
import { Row } from '../../../components/ui/Layout';
import type { Visit } from '../model/visits';
import { useVisitText } from '../text/visit';
import { QuickAction } from './QuickAction';
import type { StopSheetName } from './sheets/stopSheets';

interface Props {
  visit: Visit;
  disabled: boolean;
  onOpen(sheet: StopSheetName): void;
}

export function OtherActions({ visit: { stop, party }, disabled, onOpen }: Props) {
  const t = useVisitText();
  const openKind = isOpen(stop) ? stop.kind : null;
  const opens = (sheet: StopSheetName) =>
    ({ tone: 'quiet', disabled, onPress: () => onOpen(sheet) }) as const;

  if (!openKind && !party) return null;
  return (
    <Row align="stretch">
      {openKind && (
        <QuickAction {...opens('failed')} tone="urgent" icon={CircleX} label={t('action.failed')} />
      )}
      {party && <QuickAction {...opens('payment')} icon={Banknote} label={t('payment')} />}
      {openKind === 'pickup' && (
        <QuickAction {...opens('weight')} icon={Weight} label={t('weight')} />
      )}
      {openKind === 'delivery' && (
        <QuickAction {...opens('depot')} icon={Warehouse} label={t('depot')} />
      )}
      {party && <QuickAction {...opens('spot')} icon={MapPinCheck} label={t('spot')} />}
    </Row>
  );
}
