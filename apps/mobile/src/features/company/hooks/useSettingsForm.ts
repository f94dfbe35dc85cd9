import {
  companyApi,
  companySettings,
  type Company,
  type CompanySettings,
} from '@drumbun/shared/contracts/company';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useSend } from '../../../store/queries';

export interface SettingsSheetProps {
  company: Company;
  onClose(): void;
}

/** A form over some of the company's settings; it saves only those. */
export function useSettingsForm(settings: CompanySettings, onDone: () => void) {
  const send = useSend();
  return useSchemaForm(companySettings, settings, (body) =>
    send(companyApi.update, { body }).then(onDone),
  );
}
