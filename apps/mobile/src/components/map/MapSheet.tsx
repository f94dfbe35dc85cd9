import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { SheetGrip, SheetGround } from '../ui/BottomSheetParts';
import { Touchable } from '../ui/Touchable';
import { useMapText } from './text';

const SNAP_POINTS = ['38%', '60%', '88%'];
/** The share of the screen that the sheet usually covers. */
export const USUAL_SHARE = 0.6;

const HeaderContext = createContext<{ header?: ReactNode; onHeight?(height: number): void }>({});

interface Props {
  screenHeight: number;
  /** The sheet is dragged by its header, which leaves its list free to scroll and reorder. */
  header: ReactNode;
  opensTall?: boolean;
  children: ReactNode;
}

export function MapSheet({ screenHeight, header, opensTall, children }: Props) {
  const t = useMapText();
  const [headerHeight, setHeaderHeight] = useState(0);
  const top = useSharedValue(screenHeight * (1 - USUAL_SHARE));
  const visiblePart = useAnimatedStyle(
    () => ({ height: Math.max(0, screenHeight - top.value - headerHeight) }),
    [screenHeight, headerHeight],
  );

  return (
    <HeaderContext value={{ header, onHeight: setHeaderHeight }}>
      <BottomSheet
        index={opensTall ? 2 : 1}
        snapPoints={SNAP_POINTS}
        animatedPosition={top}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={Handle}
        backgroundComponent={SheetGround}
        accessible={false}
        accessibilityRole="summary"
        accessibilityLabel={t('panel')}
      >
        <Animated.View style={visiblePart}>{children}</Animated.View>
      </BottomSheet>
    </HeaderContext>
  );
}

function Handle() {
  const t = useMapText();
  const { header, onHeight } = use(HeaderContext);
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const snapToNext = () => snapToIndex((Math.round(animatedIndex.get()) + 1) % SNAP_POINTS.length);
  return (
    <View onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}>
      <Touchable aria-label={t('resize')} hitSlop={12} onPress={snapToNext} style={styles.grip}>
        <SheetGrip />
      </Touchable>
      {header}
    </View>
  );
}

const styles = StyleSheet.create({
  grip: { height: 24, marginBottom: -4, alignItems: 'center', justifyContent: 'center' },
});
