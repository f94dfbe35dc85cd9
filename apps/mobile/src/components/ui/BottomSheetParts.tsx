import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows } from '../../theme/theme';

export const SheetGround = () => <View style={styles.ground} />;

export const SheetGrip = () => <View style={styles.grip} />;

const styles = StyleSheet.create({
  ground: {
    ...shadows.floating,
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
});
