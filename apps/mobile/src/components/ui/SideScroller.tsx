import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../theme/theme';

/** One line that scrolls sideways, with an arrow at its edge while more lies beyond. */
export function SideScroller({ children }: { children: ReactNode }) {
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(next) => setContentWidth(next)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {width > 0 && contentWidth - width - offset > space.sm && (
        <View style={styles.edge}>
          <View style={styles.arrow}>
            <ChevronRight size={16} color={colors.textSecondary} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  arrow: {
    ...shadows.floating,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
