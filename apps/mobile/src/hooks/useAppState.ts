import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppState(onChange: (state: AppStateStatus) => unknown) {
  const report = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => void report(state));
    return () => subscription.remove();
  }, []);
}
