import { reloadAppAsync } from 'expo';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Screen';
import { useCommonText } from '../i18n/common';
import { errorText } from '../i18n/errors';

/** Trying again reloads the console, since an upgrade may have replaced the missing script. */
export function DownloadFailedScreen() {
  const common = useCommonText();
  return (
    <Page>
      <EmptyState
        drawing="offline"
        title={common('loadFailed')}
        body={errorText({ code: 'UNREACHABLE' })}
      >
        <Button label={common('retry')} onPress={() => reloadAppAsync()} />
      </EmptyState>
    </Page>
  );
}
