import type { CommissionRate } from '@drumbun/shared/contracts/commission';
import type { User } from '@drumbun/shared/contracts/users';
import { dayIn } from '@drumbun/shared/rules/calendar';
import { changeInForce, pctOn } from '@drumbun/shared/rules/commission';
import { drives } from '@drumbun/shared/rules/people';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { colors } from '../../../theme/theme';
import type { RateDraft } from '../components/RateSheet';
import { useCommissionText } from '../text';

interface Props {
  rates: CommissionRate[];
  users: User[];
  onChange(draft: RateDraft): void;
  onUndo(rate: CommissionRate): void;
}

export function CommissionView({ rates, users, onChange, onUndo }: Props) {
  const t = useCommissionText();
  const format = useFormat();
  const today = dayIn(format.timeZone, new Date());
  const drivers = users.filter(drives);

  function rateRow(driverId: string | null, title: string) {
    const pct = changeInForce(rates, driverId, today)?.pct ?? null;
    const kind = pct === null ? 'company' : 'own';
    return (
      <ListRow
        key={driverId}
        title={title}
        subtitle={t(driverId ? kind : 'everyone')}
        onPress={() => onChange({ title, rate: { driverId, pct, since: today } })}
        trailing={
          <Row gap="md">
            <Text variant="heading">{format.rate(pctOn(rates, driverId, today))}</Text>
            <Pencil size={18} color={colors.primaryDark} />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <Card>{rateRow(null, t('company'))}</Card>
      {drivers.length > 0 && (
        <Card title={t('drivers')} gap="xs">
          <List>{drivers.map(({ id, name }) => rateRow(id, name))}</List>
        </Card>
      )}
      {rates.length > 0 && (
        <Card title={t('changes')} gap="xs">
          <List>
            {rates.map((rate) => (
              <ListRow
                key={rate.id}
                title={users.find(({ id }) => id === rate.driverId)?.name ?? t('company')}
                subtitle={`${t('sinceDay', { day: format.day(rate.since) })} · ${rate.pct === null ? t('company') : format.rate(rate.pct)}`}
                trailing={
                  <Button
                    plain
                    iconOnly
                    tone="quiet"
                    icon={Undo}
                    label={t('undo')}
                    onPress={() => onUndo(rate)}
                  />
                }
              />
            ))}
          </List>
        </Card>
      )}
    </>
  );
}
