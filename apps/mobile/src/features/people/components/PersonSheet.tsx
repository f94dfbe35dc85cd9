import { usersApi, type User } from '@drumbun/shared/contracts/users';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { Confirm } from '../../../components/ui/Confirm';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { usePeopleText } from '../text';
import { EditPersonSheet } from './EditPersonSheet';
import { SetPasswordSheet } from './SetPasswordSheet';

interface Props {
  person: User;
  canInvite: boolean;
  onClose(): void;
}

/** What an admin can do to one person. */
export function PersonSheet({ person, canInvite, onClose }: Props) {
  const t = usePeopleText();
  const send = useSend();
  const toast = useToast();
  const [step, setStep] = useState<'edit' | 'password' | 'deactivate'>();
  const { id, name, email, active, invited } = person;
  const params = { id };

  function finish(message: string) {
    toast(message);
    onClose();
  }
  const setActive = (value: boolean) => send(usersApi.update, { params, body: { active: value } });

  if (step === 'edit') return <EditPersonSheet person={person} onClose={onClose} />;
  if (step === 'password') return <SetPasswordSheet person={person} onClose={onClose} />;
  if (step === 'deactivate')
    return (
      <Confirm
        title={t('deactivateTitle', { name })}
        body={t('deactivateBody')}
        confirmLabel={t('deactivate')}
        onConfirm={() => setActive(false)}
        onClose={onClose}
      />
    );
  return (
    <Sheet title={name} onClose={onClose}>
      <List>
        <ListRow icon={Pencil} title={t('edit')} onPress={() => setStep('edit')} />
        {active && invited && canInvite && (
          <ListRow
            icon={Mail}
            title={t('inviteAgain')}
            onPress={() =>
              send(usersApi.invite, { params }).then(() => finish(t('invitationSent', { email })))
            }
          />
        )}
        {active && (
          <ListRow icon={KeyRound} title={t('setPassword')} onPress={() => setStep('password')} />
        )}
        {active && !invited && (
          <ListRow
            icon={Smartphone}
            tone="warning"
            title={t('signOut')}
            subtitle={t('signOutHint')}
            onPress={() =>
              send(usersApi.signOut, { params }).then(() => finish(t('signedOut', { name })))
            }
          />
        )}
        {active ? (
          <ListRow
            icon={UserX}
            tone="urgent"
            title={t('deactivate')}
            onPress={() => setStep('deactivate')}
          />
        ) : (
          <ListRow
            icon={UserCheck}
            title={t('reactivate')}
            onPress={() => setActive(true).then(onClose)}
          />
        )}
      </List>
    </Sheet>
  );
}
