import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useReadPages } from '../../../store/queries';
import { LogRow } from '../components/LogRow';
import { usePrivacyText } from '../text';

export function ActivityLogScreen() {
  const t = usePrivacyText();
  const log = useReadPages(privacyApi.log, { query: {} });
  return (
    <Screen title={t('log')} back="/settings">
      <Loaded query={log}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState drawing="done" title={t('logEmpty')} body={t('logEmptyBody')} />
          ) : (
            // Its rows hold nothing to focus, and a keyboard must still scroll it.
            <Card tabIndex={0}>
              <List>
                {items.map((entry) => (
                  <LogRow key={entry.id} entry={entry} />
                ))}
              </List>
            </Card>
          )
        }
      </Loaded>
      {log.hasMore && <Button label={t('more')} onPress={log.loadMore} />}
    </Screen>
  );
}
