import { brandColor } from '@drumbun/shared/contracts/company';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { Row } from '../../../components/ui/Layout';
import { TextField } from '../../../components/ui/TextField';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, layout, radius } from '../../../theme/theme';
import { useSettingsForm, type SettingsSheetProps } from '../hooks/useSettingsForm';
import { useCompanyText } from '../text';
import { BrandPreview } from './BrandPreview';

const SWATCHES = [
  '#0F766E',
  '#15803D',
  '#1D4ED8',
  '#1E293B',
  '#7E22CE',
  '#BE123C',
  '#EA580C',
  '#FACC15',
];

export function ColorSheet({ company, onClose }: SettingsSheetProps) {
  const t = useCompanyText();
  const form = useSettingsForm({ brandColor: company.brandColor }, onClose);
  return (
    <FormSheet title={t('changeColor')} form={form} onClose={onClose}>
      <Bound form={form} name="brandColor">
        {(field) => (
          <>
            <BrandPreview
              {...company}
              brandColor={brandColor.safeParse(field.value).data ?? company.brandColor}
            />
            <Row wrap role="radiogroup">
              {SWATCHES.map((swatch) => (
                <Touchable
                  key={swatch}
                  role="radio"
                  aria-label={swatch}
                  aria-checked={swatch === field.value}
                  onPress={() => field.onChange(swatch)}
                  style={[styles.swatch, { backgroundColor: swatch }]}
                >
                  {swatch === field.value && <Check color={colors.onDark} />}
                </Touchable>
              ))}
            </Row>
            <TextField
              {...field}
              label={t('brandColor')}
              autoCapitalize="characters"
              onSubmitEditing={form.submit}
            />
          </>
        )}
      </Bound>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
