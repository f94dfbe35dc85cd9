import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/Services';
import { DiscardQuestion } from './DiscardQuestion';

/** Asks before the screen that holds it is left with something unsaved. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const { askBeforeClosing } = useServices();
  useEffect(() => (unsaved ? askBeforeClosing?.() : undefined), [unsaved, askBeforeClosing]);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <DiscardQuestion
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
