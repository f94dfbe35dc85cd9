import type { Period } from '@drumbun/shared/contracts/period';
import { statsApi, XLSX_TYPE } from '@drumbun/shared/contracts/stats';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { List, ListRow } from '../../../../components/ui/List';
import { Sheet } from '../../../../components/ui/Sheet';
import { Text } from '../../../../components/ui/Text';
import { useServices } from '../../../../services/Services';
import { usePeriodLabel } from '../../hooks/usePeriod';
import { useMoneyText } from '../../text/overview';

export function ExportSheet({ period, onClose }: { period: Period; onClose(): void }) {
  const t = useMoneyText();
  const periodLabel = usePeriodLabel();
  const { api, documents } = useServices();
  const name = `drumbun-${period.from}-${period.to}`;

  async function exportAs(format: 'xlsx' | 'pdf') {
    const bytes = await api.download(statsApi.export, { query: { ...period, format } });
    if (format === 'pdf') await documents.print({ name, bytes });
    else await documents.save({ name: `${name}.xlsx`, mimeType: XLSX_TYPE, bytes });
    onClose();
  }

  return (
    <Sheet title={t('export')} onClose={onClose}>
      <Text muted>{periodLabel(period)}</Text>
      <List>
        <ListRow
          icon={FileSpreadsheet}
          title={t('workbook')}
          subtitle={t('workbookBody')}
          onPress={() => exportAs('xlsx')}
        />
        <ListRow
          icon={FileText}
          title={t('report')}
          subtitle={t('reportBody')}
          onPress={() => exportAs('pdf')}
        />
      </List>
    </Sheet>
  );
}
