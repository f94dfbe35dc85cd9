import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { toastSlice } from '../../store/toast';
import { radius, shadows, space } from '../../theme/theme';
import { Banner } from './Banner';

const SHOWN_MS = 4500;

/** With `failuresOnly`, repeats a failure above a sheet, which covers the app's own host. */
export function ToastHost({ failuresOnly }: { failuresOnly?: boolean }) {
  const toast = useSelector(toastSlice.selectors.current);
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastSlice.actions.shown(null)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast || (failuresOnly && toast.tone !== 'urgent')) return null;
  return (
    <View style={[styles.toast, { top: top + space.md }]}>
      <Banner {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
