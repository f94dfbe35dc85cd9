import { router } from 'expo-router';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Screen';
import { useNavigationText } from './text';

export function NotFoundScreen() {
  const t = useNavigationText();
  return (
    <Page>
      <EmptyState drawing="road" title={t('lostTitle')}>
        <Button label={t('goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Page>
  );
}
