import { ordersApi } from '@drumbun/shared/contracts/orders';
import { AppError } from '@drumbun/shared/errors/app-error';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { errorText } from '../../../i18n/errors';
import { useServices } from '../../../services/Services';
import type { Answer } from '../model/answers';
import { useScanText } from '../text';
import { FindSheet } from './FindSheet';

export function FindOrderButton({ onOpen }: { onOpen(id: string): void }) {
  const t = useScanText();
  const { api } = useServices();
  const [open, setOpen] = useState(false);

  async function find(awb: string): Promise<Answer | undefined> {
    try {
      onOpen((await api.call(ordersApi.get, { params: { id: awb } })).id);
      return undefined;
    } catch (error) {
      return error instanceof AppError && error.code === 'NOT_FOUND'
        ? { signal: 'wrong', title: t('noOrder'), detail: awb }
        : { signal: 'again', title: awb, detail: errorText(error) };
    }
  }

  return (
    <>
      <Button iconOnly icon={ScanBarcode} label={t('find')} onPress={() => setOpen(true)} />
      {open && <FindSheet onFind={find} onClose={() => setOpen(false)} />}
    </>
  );
}
