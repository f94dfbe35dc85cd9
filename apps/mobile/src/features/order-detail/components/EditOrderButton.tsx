import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../../components/ui/Button';
import { useCommonText } from '../../../i18n/common';

export function EditOrderButton({ id }: { id: string }) {
  const common = useCommonText();
  return (
    <Button
      icon={Pencil}
      label={common('edit')}
      onPress={() => router.push(`/orders/${id}/edit`)}
    />
  );
}
