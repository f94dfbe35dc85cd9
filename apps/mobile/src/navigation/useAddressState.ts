import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** A screen's choices, kept in its address so that they outlast a reload and can be linked to. */
export function useAddressState<Name extends string>() {
  type Choices = Partial<Record<Name, string>>;
  // Not the router's, which would change whichever screen is in front by then.
  const navigation = useNavigation<{ setParams(changes: Choices): void }>();
  const change = useCallback((changes: Choices) => navigation.setParams(changes), [navigation]);
  return [useLocalSearchParams() as Choices, change] as const;
}
