import { labelsApi, type ListFormat } from '@drumbun/shared/contracts/labels';
import type { Route } from '@drumbun/shared/contracts/route';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { useDocuments } from '../../../hooks/useDocuments';
import { useLabelsText } from '../text';
import { LabelsSheet } from './LabelsSheet';

type ListName = 'loadingList' | 'manifest';

/** In points: the manifest is A4 on its side. */
const PAPERS = { loadingList: undefined, manifest: { width: 842, height: 595 } };

/** The rows that print a route's labels and lists. */
export function RoutePapers({ route: { id, number } }: { route: Pick<Route, 'id' | 'number'> }) {
  const t = useLabelsText();
  const { download } = useDocuments();
  const [open, setOpen] = useState<ListName | 'labels'>();
  const close = () => setOpen(undefined);

  async function save(list: ListName, format: ListFormat) {
    const name = `${t(`${list}File`)}-${number}`;
    await download(
      labelsApi[list],
      { params: { id }, query: { format } },
      { name, format, paper: PAPERS[list] },
    );
    close();
  }

  const opens = (paper: NonNullable<typeof open>) => ({
    title: t(paper),
    subtitle: t(`${paper}Hint`),
    onPress: () => setOpen(paper),
  });
  return (
    <>
      <List>
        <ListRow icon={Printer} {...opens('labels')} />
        <ListRow icon={ClipboardList} {...opens('loadingList')} />
        <ListRow icon={Stamp} {...opens('manifest')} />
      </List>
      {open === 'labels' && <LabelsSheet of="ofRoute" id={id} name={number} onClose={close} />}
      {open && open !== 'labels' && (
        <Sheet title={t(open)} onClose={close}>
          <List>
            <ListRow icon={FileText} title={t('pdf')} onPress={() => save(open, 'pdf')} />
            <ListRow icon={FileSpreadsheet} title={t('xlsx')} onPress={() => save(open, 'xlsx')} />
          </List>
        </Sheet>
      )}
    </>
  );
}
