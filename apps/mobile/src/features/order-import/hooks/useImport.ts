import {
  importsApi,
  type ImportField,
  type ImportOptions,
  type ImportPreview,
} from '@drumbun/shared/contracts/imports';
import { XLSX_TYPE } from '@drumbun/shared/contracts/stats';
import { useRef, useState } from 'react';
import { useDocuments } from '../../../hooks/useDocuments';
import { errorText } from '../../../i18n/errors';
import { useLanguage } from '../../../i18n/i18n';
import { goBack } from '../../../navigation/goBack';
import type { PickedFile } from '../../../services/Documents';
import { useServices } from '../../../services/Services';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { useImportText } from '../text';

// Android and Windows each have their own name for CSV.
const FILE_TYPES = [
  XLSX_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

const bodyOf = ({ mapping, fixes, ...plain }: ImportOptions) => ({
  ...plain,
  mapping: JSON.stringify(mapping),
  fixes: JSON.stringify(fixes),
});

export function useImport() {
  const t = useImportText();
  const language = useLanguage();
  const send = useSend();
  const toast = useToast();
  const { api, documents } = useServices();
  const { download } = useDocuments();
  const [options, setOptions] = useState<ImportOptions>({});
  const [checked, setChecked] = useState<{
    file: PickedFile;
    options: ImportOptions;
    preview: ImportPreview;
  }>();
  const lastAsked = useRef(options);

  async function check(file: PickedFile, next: ImportOptions) {
    lastAsked.current = next;
    const preview = await api.call(importsApi.preview, { file: file.upload, body: bodyOf(next) });
    if (lastAsked.current === next) setChecked({ file, options: next, preview });
  }

  async function choose() {
    const file = await documents.pick(FILE_TYPES);
    if (!file) return;
    const fresh = {};
    await check(file, fresh);
    setOptions(fresh);
  }

  const saveTemplate = () =>
    download(
      importsApi.template,
      { query: { language } },
      { name: 'drumbun-import', format: 'xlsx' },
    );

  const review = checked && {
    ...checked,
    options,
    /** The preview no longer says what would be imported. */
    isStale: checked.options !== options,
    recheck: () => check(checked.file, options),

    change(changes: ImportOptions) {
      const next = { ...options, ...changes };
      setOptions(next);
      check(checked.file, next).catch((error: unknown) => toast(errorText(error), 'urgent'));
    },

    fix(row: number, field: ImportField, value: string) {
      setOptions({
        ...options,
        fixes: { ...options.fixes, [row]: { ...options.fixes?.[row], [field]: value } },
      });
    },

    async run() {
      const { created, errors } = await send(importsApi.run, {
        file: checked.file.upload,
        body: bodyOf({ sheet: checked.preview.sheets[0], ...options }),
      });
      toast(t('imported', { count: created }));
      if (errors.length === 0) goBack('/orders');
      else await check(checked.file, options);
    },
  };

  return { review, choose, saveTemplate };
}

export type ImportReview = NonNullable<ReturnType<typeof useImport>['review']>;
