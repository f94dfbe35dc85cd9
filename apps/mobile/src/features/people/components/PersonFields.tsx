import { role } from '@drumbun/shared/contracts/common';
import type { User } from '@drumbun/shared/contracts/users';
import { useFormContext } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { ChipsField } from '../../../components/ui/ChipsField';
import { EmailField, TextField } from '../../../components/ui/TextField';
import { useCommonText } from '../../../i18n/common';
import { usePeopleText } from '../text';

/** The fields that adding and editing a person share. */
export function PersonFields() {
  const t = usePeopleText();
  const common = useCommonText();
  const form = useFormContext<Pick<User, 'role' | 'name' | 'email' | 'phone'>>();
  const roles = role.options.map((value) => ({ value, label: common(`role.${value}`) })).reverse();
  return (
    <>
      <Bound form={form} name="role">
        {(field) => (
          <ChipsField
            {...field}
            label={t('role')}
            hint={t(`hint.${field.value}`)}
            options={roles}
          />
        )}
      </Bound>
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('name')} autoCapitalize="words" />}
      </Bound>
      <Bound form={form} name="phone">
        {(field) => <TextField {...field} label={t('phone')} inputMode="tel" />}
      </Bound>
      <Bound form={form} name="email">
        {(field) => (
          <EmailField {...field} label={t('email')} hint={t('emailHint')} autoComplete="off" />
        )}
      </Bound>
    </>
  );
}
