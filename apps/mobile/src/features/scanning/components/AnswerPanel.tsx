import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { colors, radius, space, tones } from '../../../theme/theme';
import type { Answer } from '../model/answers';
import { useScanText } from '../text';

const LOOKS = {
  ready: { Icon: ScanBarcode, ...tones.quiet },
  good: { Icon: CircleCheck, ...tones.calm },
  again: { Icon: TriangleAlert, ...tones.warning },
  wrong: { Icon: OctagonX, fill: colors.dangerDark, ink: colors.onDark },
};

/** The last scan, readable at arm's length. */
export function AnswerPanel({ answer }: { answer: Answer | undefined }) {
  const t = useScanText();
  const { Icon, fill, ink } = LOOKS[answer?.signal ?? 'ready'];
  const isWrong = answer?.signal === 'wrong';
  return (
    <Row
      role={isWrong ? 'alert' : 'status'}
      gap="md"
      style={[styles.panel, { backgroundColor: fill }]}
    >
      <Icon size={36} color={ink} />
      <Column grow gap="none">
        <Text variant={isWrong ? 'title' : 'heading'} color={ink}>
          {answer?.title ?? t('ready')}
        </Text>
        {answer && (
          <Text variant="small" color={ink} numberOfLines={3}>
            {answer.detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 80, padding: space.md, borderRadius: radius.md },
});
