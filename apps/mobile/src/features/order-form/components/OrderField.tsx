import { createContext, use, type ComponentProps } from 'react';
import type { Path } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { Column, Row } from '../../../components/ui/Layout';
import { Pill } from '../../../components/ui/Pill';
import type { OrderValues, ValidOrder } from '../model/values';
import { useOrderFormText } from '../text';

/** The values that a pasted message left in doubt, by field. */
export const Doubts = createContext(new Map<string, unknown>());

type Props<Name extends Path<OrderValues>> = ComponentProps<
  typeof Bound<OrderValues, Name, ValidOrder>
> & { grow?: boolean };

/** A field of the form, marked for as long as it holds a doubtful value. */
export function OrderField<Name extends Path<OrderValues>>({
  form,
  name,
  grow,
  children,
}: Props<Name>) {
  const t = useOrderFormText();
  const doubts = use(Doubts);
  return (
    <Bound form={form} name={name}>
      {(field) => (
        <Column gap="xs" grow={grow}>
          {children(field)}
          {doubts.has(name) && doubts.get(name) === field.value && (
            <Row>
              <Pill tone="warning" label={t('unsure')} />
            </Row>
          )}
        </Column>
      )}
    </Bound>
  );
}
