import { Button } from '../../../../components/ui/Button';
import { useMoneyText } from '../../text/overview';

export function ShowMore({ hasMore, loadMore }: { hasMore: boolean; loadMore(): void }) {
  const t = useMoneyText();
  return hasMore ? <Button plain label={t('showMore')} onPress={loadMore} /> : null;
}
