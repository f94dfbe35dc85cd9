import type { LedgerFilter } from '@drumbun/shared/contracts/ledger';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../../components/ui/Sheet';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { space } from '../../../../theme/theme';
import { usePaymentText } from '../../text/payments';
import { Ledger } from './Ledger';

interface Props {
  title: string;
  filter: LedgerFilter;
  children: ReactNode;
}

/** Makes a total open the payments behind it. */
export function OpensLedger({ title, filter, children }: Props) {
  const t = usePaymentText();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.target}>
        {children}
      </Touchable>
      {open && (
        <Sheet title={title} onClose={close}>
          <Ledger filter={filter} empty={<Text muted>{t('none')}</Text>} onLeave={close} />
        </Sheet>
      )}
    </>
  );
}

// Large enough for a thumb, without spreading the figures apart.
const styles = StyleSheet.create({
  target: { paddingVertical: space.md, marginVertical: -space.md },
});
