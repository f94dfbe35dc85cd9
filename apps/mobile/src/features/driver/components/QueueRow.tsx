import { weightOf } from '@drumbun/shared/rules/parcels';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Column, Row } from '../../../components/ui/Layout';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { dotted } from '../../../i18n/dotted';
import { errorText } from '../../../i18n/errors';
import { useFormat } from '../../../i18n/useFormat';
import type { QueuedItem } from '../../../services/queue/kinds';
import { space } from '../../../theme/theme';
import { useQueueText } from '../text/queue';
import { useVisitText } from '../text/visit';

export function QueueRow({ item, onDismiss }: { item: QueuedItem; onDismiss(): void }) {
  const t = useQueueText();
  const format = useFormat();
  const title = useTitleOf(item);
  const { about, at, rejection } = item;
  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Text variant="strong" numberOfLines={3} grow>
          {title}
        </Text>
        <Pill
          tone={rejection ? 'urgent' : 'warning'}
          label={t(rejection ? 'refused' : 'waiting')}
        />
      </Row>
      <Text variant="small" muted>
        {dotted([about, format.dateTime(at)])}
      </Text>
      {rejection && (
        <Banner
          tone="urgent"
          text={errorText(rejection)}
          action={{ label: t('dismiss'), onPress: onDismiss }}
        />
      )}
    </Column>
  );
}

function useTitleOf({ kind, request }: QueuedItem) {
  const t = useQueueText();
  const visitText = useVisitText();
  const format = useFormat();
  const name = t(`kind.${kind}`);
  switch (kind) {
    case 'action':
      return visitText(`action.${request.body.action}`);
    case 'photo':
      return request.body.kind === 'signature' ? t('signature') : name;
    case 'payment':
    case 'expense':
      return `${name} · ${format.money(request.body.amount, request.body.currency)}`;
    case 'weight':
      return `${name} · ${format.kg(weightOf(request.body.parcels))}`;
    case 'message':
      return `${name} · ${request.body.text}`;
    default:
      return name;
  }
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
