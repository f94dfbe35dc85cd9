import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, space } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Opens it, as when something inside is filled in or wrong. */
  needed?: boolean;
  children: ReactNode;
}

/** Rarely used fields, out of the way until asked for. */
export function Fold({ label, needed = false, children }: Props) {
  const [open, setOpen] = useState(needed);
  if (needed && !open) setOpen(true);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.handle}>
        <Text variant="label" color={colors.primaryDark} grow>
          {label}
        </Text>
        {!needed && <Chevron size={18} color={colors.primaryDark} />}
      </Touchable>
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.touch,
    marginVertical: -space.xs,
  },
});
