import { notificationsApi, type Notification } from '@drumbun/shared/contracts/notifications';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/List';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { useServices } from '../../../services/Services';
import { useSend } from '../../../store/queries';
import { space, type Tone } from '../../../theme/theme';
import { useCustomerMessagesText } from '../text/customers';

const TONES: Record<Notification['status'], Tone> = {
  queued: 'warning',
  sent: 'calm',
  failed: 'urgent',
  skipped: 'quiet',
};

export function CustomerMessageRow({ notification }: { notification: Notification }) {
  const { id, side, event, status, reason, receipt, manualUrl } = notification;
  const t = useCustomerMessagesText();
  const common = useCommonText();
  const send = useSend();
  const { openLink } = useServices();
  const channel = t(`channel.${notification.channel}`);
  const resend = {
    label: t('resend'),
    onPress: () => send(notificationsApi.resend, { params: { id } }),
  };

  return (
    <View>
      <ListRow
        title={t(`event.${event}`)}
        subtitle={`${common(`side.${side}`)} · ${channel}`}
        trailing={
          <Row gap="none">
            <Pill tone={TONES[status]} label={t(`status.${receipt ?? status}`)} />
            {status === 'sent' && (
              <Button plain iconOnly tone="quiet" icon={RotateCw} {...resend} />
            )}
          </Row>
        }
      />
      {reason && (
        <Column gap="sm" style={styles.remedy}>
          <Text variant="small" muted>
            {t(`reason.${reason}`, { channel })}
          </Text>
          {reason !== 'outdated' && (
            <Row wrap>
              {manualUrl && <Button label={t('sendByHand')} onPress={() => openLink(manualUrl)} />}
              <Button tone="quiet" {...resend} />
            </Row>
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ remedy: { paddingBottom: space.md } });
