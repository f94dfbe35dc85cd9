import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { useState } from 'react';
import { useServices } from '../../../services/Services';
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
  const { api, documents } = useServices();
  const [sheet, setSheet] = useState<PrivacyTask>();
  const close = () => setSheet(undefined);

  const saveAs = (name: string) => (bytes: Uint8Array<ArrayBuffer>) =>
    documents.save({ name, mimeType: 'application/zip', bytes });
  const exportAll = () =>
    api.download(privacyApi.exportCompany, {}).then(saveAs('drumbun-export.zip'));
  const exportCustomer = (phone: string) =>
    api
      .download(privacyApi.exportCustomer, { body: { phone } })
      .then(saveAs(`${phone.slice(1)}.zip`));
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
