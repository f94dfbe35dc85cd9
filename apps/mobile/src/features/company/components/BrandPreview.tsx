import type { Company } from '@drumbun/shared/contracts/company';
import { inkOn } from '@drumbun/shared/rules/brand';
import { Image, StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { colors, radius, space } from '../../../theme/theme';
import { useCompanyText } from '../text';

export function BrandPreview({
  name,
  logoUrl,
  brandColor,
}: Pick<Company, 'name' | 'logoUrl' | 'brandColor'>) {
  const t = useCompanyText();
  const brand = { backgroundColor: brandColor };
  return (
    <View style={styles.frame}>
      <Row gap="md" style={[styles.part, brand]}>
        {!!logoUrl && (
          <Image
            aria-label={t('logo')}
            source={{ uri: logoUrl }}
            resizeMode="contain"
            style={styles.logo}
          />
        )}
        <Text grow variant="heading" color={inkOn(brandColor)}>
          {name}
        </Text>
      </Row>
      <Column align="flex-start" style={styles.part}>
        <Text variant="subheading">{t('previewStatus')}</Text>
        <View style={[styles.action, brand]}>
          <Text variant="label" color={inkOn(brandColor)}>
            {t('previewAction')}
          </Text>
        </View>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  part: { padding: space.lg },
  logo: { width: 52, height: 52, borderRadius: radius.sm, backgroundColor: colors.surface },
  action: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.sm },
});
