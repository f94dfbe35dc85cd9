import { cashApi } from '@drumbun/shared/contracts/cash';
import { Card } from '../../../components/ui/Card';
import { Loaded } from '../../../components/ui/Loaded';
import { Text } from '../../../components/ui/Text';
import { useRead } from '../../../store/queries';
import { useCashText } from '../text/cash';
import { CountButton } from './cash/CountButton';
import { RouteCashLines } from './cash/RouteCashLines';

export function RouteCashCard({ routeId }: { routeId: string }) {
  const t = useCashText();
  const query = useRead(cashApi.ofRoute, { params: { id: routeId } });

  return (
    <Card title={t('title')}>
      <Loaded query={query}>
        {(cash) => (
          <>
            {cash.held.length + cash.handovers.length === 0 && <Text muted>{t('none')}</Text>}
            <RouteCashLines routeId={routeId} heldLabel={t('withDriver')} {...cash} />
            {cash.held.length > 0 && <CountButton routeId={routeId} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
