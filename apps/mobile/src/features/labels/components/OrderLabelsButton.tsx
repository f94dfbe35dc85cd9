import type { Order } from '@drumbun/shared/contracts/order';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { useLabelsText } from '../text';
import { LabelsSheet } from './LabelsSheet';

export function OrderLabelsButton({ order: { id, awb } }: { order: Order }) {
  const t = useLabelsText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={Printer} label={t('labels')} onPress={() => setOpen(true)} />
      {open && <LabelsSheet of="ofOrder" id={id} name={awb} onClose={() => setOpen(false)} />}
    </>
  );
}
