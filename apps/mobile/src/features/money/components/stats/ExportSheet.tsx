import type { Period } from '@drumbun/shared/contracts/period';
import { statsApi } from '@drumbun/shared/contracts/stats';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { List, ListRow } from '../../../../components/ui/List';
import { Sheet } from '../../../../components/ui/Sheet';
import { Text } from '../../../../components/ui/Text';
import { useDocuments } from '../../../../hooks/useDocuments';
import { usePeriodLabel } from '../../hooks/usePeriod';
import { useMoneyText } from '../../text/overview';

export function ExportSheet({ period, onClose }: { period: Period; onClose(): void }) {
  const t = useMoneyText();
  const periodLabel = usePeriodLabel();
  const { download } = useDocuments();
  const name = `drumbun-${period.from}-${period.to}`;

  async function exportAs(format: 'xlsx' | 'pdf') {
    await download(statsApi.export, { query: { ...period, format } }, { name, format });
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
