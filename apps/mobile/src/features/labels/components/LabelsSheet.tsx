import { labelsApi, PAPER_MM } from '@drumbun/shared/contracts/labels';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ChipsField } from '../../../components/ui/ChipsField';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useDocuments } from '../../../hooks/useDocuments';
import { useLabelPaper } from '../hooks/useLabelPaper';
import { useLabelsText } from '../text';

const POINTS_PER_MM = 72 / 25.4;

interface Props {
  of: 'ofOrder' | 'ofRoute';
  id: string;
  /** The waybill or the route's number, for the file's name. */
  name: string | number;
  onClose(): void;
}

export function LabelsSheet({ of, id, name, onClose }: Props) {
  const t = useLabelsText();
  const { download } = useDocuments();
  const [paper, setPaper] = useLabelPaper();
  const [used, setUsed] = useState(0);
  const papers = (['a4', '100x150'] as const).map((value) => ({
    value,
    label: t(`paper.${value}`),
  }));
  const corners = ([0, 1, 2, 3] as const).map((value) => ({ value, label: t(`corner.${value}`) }));

  async function print() {
    const { width, height } = PAPER_MM[paper];
    await download(
      labelsApi[of],
      { params: { id }, query: { paper, used } },
      {
        name: `${t('labels').toLowerCase()}-${name}`,
        format: 'pdf',
        paper: {
          width: Math.ceil(width * POINTS_PER_MM),
          height: Math.ceil(height * POINTS_PER_MM),
        },
      },
    );
    onClose();
  }

  return (
    <Sheet
      title={t('labels')}
      footer={<Button main icon={Printer} label={t('print')} onPress={print} />}
      onClose={onClose}
    >
      <ChipsField label={t('paper')} options={papers} value={paper} onChange={setPaper} />
      {paper === 'a4' && (
        <ChipsField<number>
          label={t('firstFree')}
          options={corners}
          value={used}
          onChange={setUsed}
        />
      )}
      <Text variant="small" muted>
        {t('actualSize')}
      </Text>
    </Sheet>
  );
}
