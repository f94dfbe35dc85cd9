import { Banner } from '../../../components/ui/Banner';
import { useServices } from '../../../services/Services';
import { useScanText } from '../text';

export function CameraUnavailable() {
  const t = useScanText();
  const { openSettings } = useServices();
  const action = openSettings ? { label: t('openSettings'), onPress: openSettings } : undefined;
  return <Banner tone="quiet" text={t('noCamera')} action={action} />;
}
