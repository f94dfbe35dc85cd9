import { supportApi } from '@drumbun/shared/contracts/account';
import { usersApi } from '@drumbun/shared/contracts/users';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRead } from '../../../store/queries';
import { NewPersonSheet } from '../components/NewPersonSheet';
import { PersonSheet } from '../components/PersonSheet';
import { PeopleView } from './PeopleView';

export function PeopleScreen() {
  const people = useRead(usersApi.list, {});
  const sendsEmail = useRead(supportApi.get, {}).data?.sendsEmail;
  const [adding, setAdding] = useState(!!useLocalSearchParams().add);
  const [openId, setOpenId] = useState<string>();
  const person = people.data?.find(({ id }) => id === openId);
  return (
    <>
      <PeopleView people={people} onAdd={() => setAdding(true)} onOpen={setOpenId} />
      {adding && sendsEmail !== undefined && (
        <NewPersonSheet canInvite={sendsEmail} onClose={() => setAdding(false)} />
      )}
      {person && (
        <PersonSheet
          person={person}
          canInvite={!!sendsEmail}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
