import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { layout, radius, space, tones, type Tone } from '../../theme/theme';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  text: string;
  tone: Tone;
  action?: { label: string; onPress(): unknown };
}

export function Banner({ text, tone, action }: Props) {
  const { fill, ink } = tones[tone];
  const Icon = tone === 'warning' || tone === 'urgent' ? TriangleAlert : Info;
  return (
    <Row
      role={tone === 'urgent' ? 'alert' : 'status'}
      wrap
      gap="none"
      justify="flex-end"
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Row style={styles.message}>
        <Icon size={18} color={ink} />
        <Text variant="label" color={ink} grow>
          {text}
        </Text>
      </Row>
      {action && <Button plain tone={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.md },
  message: {
    flexGrow: 1,
    flexBasis: 190,
    minHeight: layout.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
