import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { AllUnreadBadge } from '../features/messages/components/UnreadBadge';
import { useUser } from '../store/session';
import { colors, layout, radius, space } from '../theme/theme';
import { sectionAt, sectionsFor } from './sections';
import { useNavigationText } from './text';

export function SectionLinks({ look }: { look: 'tab' | 'rail' }) {
  const t = useNavigationText();
  const current = sectionAt(usePathname());

  return sectionsFor(useUser().role).map(({ name, icon: Icon }) => {
    const isCurrent = name === current?.name;
    const color = isCurrent ? colors.primaryDark : colors.textSecondary;
    return (
      <Touchable
        key={name}
        role="link"
        aria-current={isCurrent && 'page'}
        onPress={() => router.dismissTo(`/${name}`)}
        style={[styles[look], isCurrent && look === 'rail' && styles.current]}
      >
        <View style={look === 'tab' && [styles.tabIcon, isCurrent && styles.current]}>
          <Icon size={21} color={color} />
        </View>
        <Text
          variant={look === 'tab' ? 'caption' : 'strong'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {t(name)}
        </Text>
        {name === 'messages' && <AllUnreadBadge style={styles[`${look}Badge`]} />}
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.lg,
  },
  tabIcon: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
  tabBadge: { position: 'absolute', top: space.xs, left: '55%' },
  railBadge: { marginLeft: 'auto' },
  current: { backgroundColor: colors.primarySoft },
});
