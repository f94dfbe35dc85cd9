import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../i18n/common';
import { goBack } from '../../navigation/goBack';
import { colors, layout, space } from '../../theme/theme';
import { useIsDesk } from '../../theme/useIsDesk';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { useBottomClearance } from '../ui/Screen';
import { TabTitle } from '../ui/TabTitle';
import { Text } from '../ui/Text';
import { MapSheet, USUAL_SHARE } from './MapSheet';
import { PinMap, type PinMapProps } from './PinMap';

interface Props {
  title: string;
  /** Beside the title. */
  badge?: ReactNode;
  subtitle?: string;
  /** The parent screen. A section's first screen has none, and shows the tab bar. */
  back?: Href;
  actions?: ReactNode;
  footer?: ReactNode;
  map: Omit<PinMapProps, 'covered'>;
  /** On a phone the sheet starts at its highest, for a list that matters more than the map. */
  opensTall?: boolean;
  /** Scrolls by itself, with `panelStyles.content` around it. */
  children: ReactNode;
}

/** A full-screen map: under a sheet on a phone, beside a panel on a desk. */
export function MapScreen(props: Props) {
  const { title, badge, subtitle, back, actions, footer, map, opensTall, children } = props;
  const common = useCommonText();
  const isDesk = useIsDesk();
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance(!back);
  const [height, setHeight] = useState(useWindowDimensions().height);

  const header = (
    <Row style={[styles.header, isDesk && { paddingTop: top + space.lg }]}>
      <TabTitle title={title} />
      {back && (
        <Button iconOnly icon={ArrowLeft} label={common('back')} onPress={() => goBack(back)} />
      )}
      <Column grow gap="none">
        <Row>
          <Text
            role="heading"
            variant={back || subtitle ? 'heading' : 'title'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {badge}
        </Row>
        {!!subtitle && (
          <Text variant="small" muted numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
  const body = (
    <View style={[styles.fill, { paddingBottom: clearance }]}>
      <View style={styles.fill}>{children}</View>
      {footer && (
        <Row align="stretch" style={styles.footer}>
          {footer}
        </Row>
      )}
    </View>
  );

  if (isDesk) {
    return (
      <View style={styles.desk}>
        <View style={styles.panel}>
          {header}
          {body}
        </View>
        <PinMap {...map} covered={{ top, bottom: 0 }} />
      </View>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      >
        <PinMap {...map} covered={{ top, bottom: height * USUAL_SHARE }} />
        <MapSheet screenHeight={height} header={header} opensTall={opensTall}>
          {body}
        </MapSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

export const panelStyles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  desk: { flex: 1, flexDirection: 'row' },
  panel: {
    width: layout.panel,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
