import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Layout';
import { useIsDesk } from '../../../theme/useIsDesk';

/** Side by side on a desk; on a phone, the side comes after. */
export function MainAndSide({ side, children }: { side: ReactNode; children: ReactNode }) {
  const isDesk = useIsDesk();
  return (
    <Column style={isDesk && styles.beside}>
      <Column grow={isDesk}>{children}</Column>
      <Column style={isDesk && styles.side}>{side}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  side: { width: '28%', minWidth: 260 },
});
