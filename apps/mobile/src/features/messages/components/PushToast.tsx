import type { Push } from '@drumbun/shared/contracts/pushes';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/List';
import { ToastFrame } from '../../../components/ui/ToastFrame';
import { space, type Tone } from '../../../theme/theme';
import { useMessagesText } from '../text/threads';

const LOOKS: Record<Push['kind'], { icon: LucideIcon; tone: Tone }> = {
  assigned: { icon: Route, tone: 'calm' },
  unassigned: { icon: Route, tone: 'warning' },
  route_changed: { icon: Route, tone: 'warning' },
  message: { icon: MessageCircle, tone: 'calm' },
  failed_stop: { icon: TriangleAlert, tone: 'urgent' },
  reminder: { icon: Bell, tone: 'warning' },
  direct: { icon: Bell, tone: 'warning' },
};

interface Props {
  push: Push;
  onOpen(): void;
  onClose(): void;
}

export function PushToast({ push: { kind, title, body }, onOpen, onClose }: Props) {
  const t = useMessagesText();
  return (
    <ToastFrame>
      <Row role="status" gap="none" style={styles.toast}>
        <Column grow>
          <ListRow
            brief
            {...LOOKS[kind]}
            title={title}
            subtitle={body}
            trailing={false}
            onPress={onOpen}
          />
        </Column>
        <Button plain iconOnly tone="quiet" icon={X} label={t('dismiss')} onPress={onClose} />
      </Row>
    </ToastFrame>
  );
}

const styles = StyleSheet.create({ toast: { paddingLeft: space.md } });
