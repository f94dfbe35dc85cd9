import { onboardingRequest, supportApi } from '@drumbun/shared/contracts/account';
import Mail from 'lucide-react-native/icons/mail';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useState } from 'react';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useServices } from '../../../services/Services';
import { useRead, useSend } from '../../../store/queries';
import { useUser } from '../../../store/session';
import { useToast } from '../../../store/toast';
import { useHelpText } from '../text';

export function SupportCard() {
  const t = useHelpText();
  const { openLink } = useServices();
  const { role } = useUser();
  const support = useRead(supportApi.get, {});
  const [asking, setAsking] = useState(false);
  return (
    <Card title={t('contact')} gap="xs">
      <Loaded query={support}>
        {({ email, sendsEmail }) =>
          email ? (
            <List>
              <ListRow
                icon={Mail}
                title={t('write')}
                subtitle={t('writeHint', { email })}
                onPress={() => openLink(`mailto:${email}`)}
              />
              {sendsEmail && role !== 'driver' && (
                <ListRow
                  icon={PhoneCall}
                  title={t('onboarding')}
                  subtitle={t('onboardingHint')}
                  onPress={() => setAsking(true)}
                />
              )}
            </List>
          ) : (
            <Text muted>{t('noSupport')}</Text>
          )
        }
      </Loaded>
      {asking && <OnboardingSheet onClose={() => setAsking(false)} />}
    </Card>
  );
}

function OnboardingSheet({ onClose }: { onClose(): void }) {
  const t = useHelpText();
  const send = useSend();
  const toast = useToast();
  const form = useSchemaForm(
    onboardingRequest,
    { phone: useUser().phone ?? '', note: '' },
    async (body) => {
      await send(supportApi.requestOnboarding, { body });
      toast(t('sent'));
      onClose();
    },
  );
  return (
    <FormSheet title={t('onboarding')} form={form} submitLabel={t('send')} onClose={onClose}>
      <Bound form={form} name="phone">
        {(field) => <TextField {...field} label={t('phone')} inputMode="tel" />}
      </Bound>
      <Bound form={form} name="note">
        {(field) => <TextField {...field} label={t('note')} multiline />}
      </Bound>
    </FormSheet>
  );
}
