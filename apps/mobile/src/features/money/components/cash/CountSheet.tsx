import { cashApi, type CountedCash } from '@drumbun/shared/contracts/cash';
import { amount, currency } from '@drumbun/shared/contracts/common';
import { AppError } from '@drumbun/shared/errors/app-error';
import { z } from 'zod';
import { Bound } from '../../../../components/form/Bound';
import { FormSheet } from '../../../../components/form/FormSheet';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { Loaded } from '../../../../components/ui/Loaded';
import { Text } from '../../../../components/ui/Text';
import { useRead } from '../../../../store/queries';
import { useCashText } from '../../text/cash';
import { CountField, signedCount } from './CountField';

const counts = z.partialRecord(currency, amount);

interface Props {
  routeId: string;
  title?: string;
  /** What the count is for, if it does more than take in the cash. */
  purpose?: string;
  onCounted(counted: CountedCash): Promise<unknown>;
  onClose(): void;
}

/** The handover: what is expected against what is counted, in each currency. */
export function CountSheet({ routeId, title, purpose, onCounted, onClose }: Props) {
  const t = useCashText();
  const cash = useRead(cashApi.ofRoute, { params: { id: routeId } });

  const form = useSchemaForm(counts, {}, async (typed) => {
    if (!cash.data) throw new AppError('UNREACHABLE');
    await onCounted(
      cash.data.held.flatMap(({ currency, expected }) => {
        const count = typed[currency];
        return count == null ? [] : { currency, expected, amount: signedCount(count, expected) };
      }),
    );
    onClose();
  });

  return (
    <FormSheet
      title={title ?? purpose ?? t('title')}
      submitLabel={purpose}
      form={form}
      onClose={onClose}
    >
      <Loaded query={cash}>
        {({ held }) =>
          held.length === 0 ? (
            <Text muted>{t('none')}</Text>
          ) : (
            held.map((line) => (
              <Bound key={line.currency} form={form} name={line.currency}>
                {(field) => <CountField {...field} held={line} />}
              </Bound>
            ))
          )
        }
      </Loaded>
    </FormSheet>
  );
}
