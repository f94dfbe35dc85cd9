import type { Concern } from '@drumbun/shared/contracts/live';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageCircleX from 'lucide-react-native/icons/message-circle-x';
import PackageSearch from 'lucide-react-native/icons/package-search';
import PackageX from 'lucide-react-native/icons/package-x';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActionRow } from '../../../components/ui/ActionRow';
import { dotted } from '../../../i18n/dotted';
import type { Tone } from '../../../theme/theme';
import { useConcernWords } from '../hooks/useConcernWords';
import { useLiveText } from '../text';

const LOOKS: Record<Concern['kind'], { icon: LucideIcon; tone: Tone }> = {
  conflict: { icon: GitCompareArrows, tone: 'urgent' },
  failure: { icon: PackageX, tone: 'urgent' },
  missing_pieces: { icon: PackageSearch, tone: 'urgent' },
  late: { icon: Clock, tone: 'warning' },
  silent_van: { icon: WifiOff, tone: 'warning' },
  unlocated: { icon: MapPinOff, tone: 'warning' },
  failed_message: { icon: MessageCircleX, tone: 'warning' },
  open_route: { icon: Wallet, tone: 'quiet' },
};

interface Props {
  concern: Concern;
  onOpen(): void;
  onRemedy(): unknown;
}

export function ConcernRow({ concern, onOpen, onRemedy }: Props) {
  const t = useLiveText();
  const [title, ...details] = useConcernWords(concern);
  return (
    <ActionRow
      {...LOOKS[concern.kind]}
      title={title}
      subtitle={dotted(details)}
      onPress={onOpen}
      action={{ label: t(`remedy.${concern.kind}`), onPress: onRemedy }}
    />
  );
}
