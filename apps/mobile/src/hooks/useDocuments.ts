import type { Contract } from '@drumbun/shared/contracts/endpoint';
import { XLSX_TYPE } from '@drumbun/shared/contracts/stats';
import { useCommonText } from '../i18n/common';
import type { ApiRequest } from '../services/api/ApiClient';
import type { Paper } from '../services/Documents';
import { useServices } from '../services/Services';
import { useToast } from '../store/toast';

const MIME_TYPES = { xlsx: XLSX_TYPE, zip: 'application/zip' };

interface Wanted {
  /** Without its extension. */
  name: string;
  format: 'pdf' | keyof typeof MIME_TYPES;
  paper?: Paper;
}

export function useDocuments() {
  const common = useCommonText();
  const { api, documents } = useServices();
  const toast = useToast();

  return {
    /** Gives the user a file that the server makes. A PDF comes as a page, which is printed. */
    async download<C extends Contract>(
      contract: C,
      request: ApiRequest<C>,
      { name, format, paper }: Wanted,
    ) {
      const bytes = await api.download(contract, request);
      if (format === 'pdf') await documents.print({ name, bytes, paper });
      else await documents.save({ name: `${name}.${format}`, mimeType: MIME_TYPES[format], bytes });
    },
    /** Opens the share sheet; where there is none, copies the text and says so. */
    async share(text: string) {
      if ((await documents.shareText(text)) === 'copied') toast(common('copied'));
    },
  };
}
