import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { useState } from 'react';
import { useDocuments } from '../../../hooks/useDocuments';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { CustomerSheet } from '../components/CustomerSheet';
import { DeletionSheet } from '../components/DeletionSheet';
import { usePrivacyText } from '../text';
import { PrivacyView, type PrivacyTask } from './PrivacyView';

export function PrivacyScreen() {
  const t = usePrivacyText();
  const send = useSend();
  const toast = useToast();
  const { download } = useDocuments();
  const [sheet, setSheet] = useState<PrivacyTask>();
  const close = () => setSheet(undefined);

  const exportAll = () =>
    download(privacyApi.exportCompany, {}, { name: 'drumbun-export', format: 'zip' });
  const exportCustomer = (phone: string) =>
    download(
      privacyApi.exportCustomer,
      { body: { phone } },
      { name: phone.slice(1), format: 'zip' },
    );
  const erase = (phone: string) =>
    send(privacyApi.eraseCustomer, { body: { phone } }).then(({ orders }) =>
      toast(t('erased', { count: orders })),
    );

  return (
    <>
      <PrivacyView onExportAll={exportAll} onStart={setSheet} />
      {sheet === 'exportCustomer' && (
        <CustomerSheet
          task={sheet}
          submitLabel={t('download')}
          onSubmit={exportCustomer}
          onClose={close}
        />
      )}
      {sheet === 'eraseCustomer' && (
        <CustomerSheet task={sheet} submitLabel={t('erase')} onSubmit={erase} onClose={close} />
      )}
      {sheet === 'deleteCompany' && <DeletionSheet onClose={close} />}
    </>
  );
}
