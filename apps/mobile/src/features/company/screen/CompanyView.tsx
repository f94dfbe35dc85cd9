import type { Company } from '@drumbun/shared/contracts/company';
import { formatPhone } from '@drumbun/shared/rules/phone';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Palette from 'lucide-react-native/icons/palette';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { BrandPreview } from '../components/BrandPreview';
import { useZones } from '../hooks/useZones';
import { useCompanyText } from '../text';

interface Props {
  company: Company;
  onEdit(part: 'color' | 'details' | 'planning'): void;
  onChooseLogo(): unknown;
  onRemoveLogo(): unknown;
}

export function CompanyView({ company, onEdit, onChooseLogo, onRemoveLogo }: Props) {
  const t = useCompanyText();
  const common = useCommonText();
  const format = useFormat();
  const zone = useZones(company.timeZone).name;
  const { doorHours } = company;

  const fact = (label: string, value: string | null) => (
    <Row wrap justify="space-between" gap="xs">
      <Text muted>{label}</Text>
      <Text variant={value ? 'strong' : 'body'} muted={!value}>
        {value ?? t('notSet')}
      </Text>
    </Row>
  );

  return (
    <>
      <Card title={t('branding')}>
        <BrandPreview {...company} />
        <Row wrap>
          <Button grow icon={ImagePlus} label={t('chooseLogo')} onPress={onChooseLogo} />
          <Button grow icon={Palette} label={t('changeColor')} onPress={() => onEdit('color')} />
          {!!company.logoUrl && (
            <Button grow plain tone="urgent" label={t('removeLogo')} onPress={onRemoveLogo} />
          )}
        </Row>
      </Card>
      <Card
        title={t('details')}
        action={<Button label={common('edit')} onPress={() => onEdit('details')} />}
      >
        {fact(t('name'), company.name)}
        {fact(t('phone'), company.phone && formatPhone(company.phone))}
        {fact(t('replyEmail'), company.replyEmail)}
        {fact(t('waybillPrefix'), company.waybillPrefix)}
      </Card>
      <Card
        title={t('planning')}
        action={<Button label={common('edit')} onPress={() => onEdit('planning')} />}
      >
        {fact(t('timeZone'), zone)}
        {fact(t('serviceMinutes'), format.duration(company.serviceMinutes))}
        {fact(t('doorHours'), doorHours ? `${doorHours.from}–${doorHours.to}` : t('anyHour'))}
      </Card>
    </>
  );
}
