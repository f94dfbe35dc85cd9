import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

/** Names the browser's tab, and so its history and bookmarks, after the screen on show. */
export function TabTitle({ title }: { title: string }) {
  const isFocused = useIsFocused();
  return Platform.OS === 'web' && isFocused && <title>{`${title} · Drumbun`}</title>;
}
