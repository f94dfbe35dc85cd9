import { Button } from '@drumbun/mobile/src/components/ui/Button';
import { Card } from '@drumbun/mobile/src/components/ui/Card';
import { EmptyState } from '@drumbun/mobile/src/components/ui/EmptyState';
import { Text } from '@drumbun/mobile/src/components/ui/Text';
import { DoorPage } from '@drumbun/mobile/src/features/auth/components/DoorPage';
import { useSend } from '@drumbun/mobile/src/store/queries';
import { linksApi } from '@drumbun/shared/contracts/account';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccountText } from '../text';

/** Acts on a press, not on opening, because mail filters open every link that they see. */
export function MailedLinkScreen({ purpose }: { purpose: 'confirmEmail' | 'cancelDeletion' }) {
  const t = useAccountText();
  const send = useSend();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [done, setDone] = useState(false);
  return (
    <DoorPage>
      {done ? (
        <Card>
          <EmptyState drawing="done" title={t(`${purpose}.done`)} />
          <Button main label={t('open')} onPress={() => router.replace('/')} />
        </Card>
      ) : (
        <Card>
          <Text muted align="center">
            {t(`${purpose}.why`)}
          </Text>
          <Button
            main
            label={t(purpose)}
            onPress={() => send(linksApi[purpose], { body: { token } }).then(() => setDone(true))}
          />
        </Card>
      )}
    </DoorPage>
  );
}
