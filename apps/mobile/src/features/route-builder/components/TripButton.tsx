import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { useSend } from '../../../store/queries';
import { useBuilderText } from '../text';
import { TripSheet } from './TripSheet';

export function TripButton({ route }: { route: Route }) {
  const t = useBuilderText();
  const send = useSend();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button plain iconOnly icon={Pencil} label={t('trip')} onPress={() => setOpen(true)} />
      {open && (
        <TripSheet
          trip={route}
          started={route.startedAt !== null}
          onSave={(body) => send(routesApi.update, { params: { id: route.id }, body })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
