import { toByteArray } from 'base64-js';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import type { Bytes } from '../../../services/device';
import { colors, radius } from '../../../theme/theme';
import { useVisitText } from '../text/visit';

export interface Signature {
  /** A PNG, or null while nothing is drawn. */
  picture(): Promise<Bytes | null>;
}

export function SignaturePad({ ref }: { ref: Ref<Signature> }) {
  const t = useVisitText();
  const common = useCommonText();
  const canvas = useRef<Svg>(null);
  const [path, setPath] = useState('');
  const [pen] = useState(() =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ x, y }) => setPath((drawn) => `${drawn}M${x} ${y}l0 0`))
      .onUpdate(({ x, y }) => setPath((drawn) => `${drawn}L${x} ${y}`)),
  );

  useImperativeHandle(ref, () => ({
    async picture() {
      const svg = canvas.current;
      if (!path || !svg) return null;
      const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
      return new Uint8Array(toByteArray(base64));
    },
  }));

  // On Android a modal's content lies outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={styles.root}>
      <Row>
        <Text variant="label" muted grow>
          {t('signHere')}
        </Text>
        <Button plain label={common('clear')} disabled={!path} onPress={() => setPath('')} />
      </Row>
      <GestureDetector gesture={pen}>
        <View role="img" aria-label={t('signHere')} style={styles.pad}>
          <Svg ref={canvas} width="100%" height="100%">
            <Path
              d={path}
              fill="none"
              stroke={colors.text}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  pad: {
    height: 160,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    overflow: 'hidden',
  },
});
