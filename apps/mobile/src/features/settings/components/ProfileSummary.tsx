import type { Language } from '@drumbun/shared/contracts/common';
import type { User } from '@drumbun/shared/contracts/users';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { LanguageChips } from '../../../components/LanguageChips';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { errorText } from '../../../i18n/errors';
import { useToast } from '../../../store/toast';
import { colors, radius } from '../../../theme/theme';
import { useSettingsText } from '../text';

interface Props {
  user: User;
  companyName?: string;
  onEdit(): void;
  onLanguage(language: Language): Promise<unknown>;
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export function ProfileSummary({ user, companyName, onEdit, onLanguage }: Props) {
  const t = useSettingsText();
  const common = useCommonText();
  const toast = useToast();
  return (
    <Card>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color={colors.onDark} maxFontSizeMultiplier={1}>
            {initialsOf(user.name)}
          </Text>
        </View>
        <Column grow gap="none">
          <Text variant="subheading">{user.name}</Text>
          <Text variant="small" muted>
            {dotted([common(`role.${user.role}`), companyName])}
          </Text>
          <Text variant="small" muted numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        <Button iconOnly icon={Pencil} label={t('editProfile')} onPress={onEdit} />
      </Row>
      <LanguageChips
        label={t('language')}
        value={user.language}
        onChange={(language) =>
          onLanguage(language).catch((error: unknown) => toast(errorText(error), 'urgent'))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primaryDark,
  },
});
