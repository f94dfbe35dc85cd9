import type { LedgerFilter } from '@drumbun/shared/contracts/ledger';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../../components/ui/Sheet';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { layout, space } from '../../../../theme/theme';
import { usePaymentText } from '../../text/payments';
import { Ledger } from './Ledger';

export interface Behind {
  filter: LedgerFilter;
  /** For a total of something other than payments. */
  list?(filter: LedgerFilter, close: () => void): ReactNode;
}

interface Props extends Behind {
  title: string;
  /** Reaches into the space round it, for a small figure in a table. */
  compact?: boolean;
  children: ReactNode;
}

/** Makes a total open the payments behind it. */
export function OpensLedger({ title, filter, list, compact, children }: Props) {
  const t = usePaymentText();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={[styles.target, compact && styles.compact]}>
        {children}
      </Touchable>
      {open && (
        <Sheet title={title} onClose={close}>
          {list?.(filter, close) ?? (
            <Ledger filter={filter} empty={<Text muted>{t('none')}</Text>} onLeave={close} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touch, justifyContent: 'center' },
  compact: { paddingVertical: space.md, marginVertical: -space.md },
});
