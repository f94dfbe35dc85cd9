import { Pill } from '../../../components/ui/Pill';
import { useMapDataText } from '../text';

export function DetailPill({ imported }: { imported: boolean }) {
  const t = useMapDataText();
  return imported ? (
    <Pill tone="calm" label={t('detailed')} />
  ) : (
    <Pill tone="warning" label={t('approximate')} />
  );
}
