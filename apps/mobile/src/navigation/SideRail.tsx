import { StyleSheet, View } from 'react-native';
import { Column } from '../components/ui/Layout';
import { Logo } from '../components/ui/Logo';
import { Text } from '../components/ui/Text';
import { useCompany, useUser } from '../store/session';
import { colors, layout, space } from '../theme/theme';
import { SectionLinks } from './SectionLinks';

export function SideRail() {
  const user = useUser();
  const company = useCompany();
  return (
    <View role="navigation" style={styles.rail}>
      <Logo size={34} />
      <Column grow gap="xs">
        <SectionLinks look="rail" />
      </Column>
      <View>
        <Text variant="label" numberOfLines={1}>
          {user.name}
        </Text>
        <Text variant="small" muted numberOfLines={1}>
          {company?.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: layout.rail,
    gap: space.xxl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
});
