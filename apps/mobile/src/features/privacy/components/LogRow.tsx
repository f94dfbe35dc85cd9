import type { AuditEntry } from '@drumbun/shared/contracts/privacy';
import { ListRow } from '../../../components/ui/List';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { useCompanyText } from '../../company/text';
import { useDescribeTariff } from '../../tariffs/hooks/useDescribeTariff';
import { usePrivacyText } from '../text';

export function LogRow({
  entry: { action, at, userName, subjectName, details },
}: {
  entry: AuditEntry;
}) {
  const t = usePrivacyText();
  const settingName = useCompanyText();
  const common = useCommonText();
  const format = useFormat();
  const describeTariff = useDescribeTariff();
  const tariff = details.tariff && describeTariff(details.tariff);

  const facts = [
    details.role && common(`role.${details.role}`),
    details.pct != null && format.rate(details.pct),
    details.fields?.map((field) => settingName(field)).join(', '),
    tariff?.title,
    tariff?.subtitle,
    userName,
    format.dateTime(at),
  ];
  return (
    <ListRow
      title={t(action, { subject: subjectName ?? t('theCompany') })}
      subtitle={dotted(facts)}
    />
  );
}
