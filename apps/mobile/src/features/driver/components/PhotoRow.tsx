import { AppError } from '@drumbun/shared/errors/app-error';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { PhotoThumb } from '../../../components/PhotoThumb';
import { Banner } from '../../../components/ui/Banner';
import { Column, Row } from '../../../components/ui/Layout';
import { errorText } from '../../../i18n/errors';
import { useServices } from '../../../services/Services';
import { usePhotoCapture } from '../hooks/usePhotoCapture';
import { targetOf } from '../model/items';
import type { Job } from '../model/visits';
import { useVisitText } from '../text/visit';
import { QuickAction } from './QuickAction';

const THUMBS_SHOWN = 2;

/** The photos taken here, and the camera. One picture is kept for each of the jobs. */
export function PhotoRow({ jobs, children }: { jobs: Job[]; children?: ReactNode }) {
  const t = useVisitText();
  const { openSettings } = useServices();
  const { take } = usePhotoCapture();
  const [denial, setDenial] = useState<AppError>();
  const photos = jobs
    .slice(0, 1)
    .flatMap(({ stop, order }) => order.photos.filter(({ stopId }) => stopId === stop.id));

  async function takePhoto() {
    setDenial(undefined);
    try {
      await take(jobs.map(targetOf));
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'CAMERA_DENIED')) throw error;
      setDenial(error);
    }
  }

  return (
    <Column gap="sm">
      <Row align="stretch">
        {photos.slice(-THUMBS_SHOWN).map((photo) => (
          <PhotoThumb key={photo.id} photo={photo} />
        ))}
        <QuickAction icon={Camera} label={t('takePhoto')} onPress={takePhoto} />
        {children}
      </Row>
      {denial && (
        <Banner
          tone="urgent"
          text={errorText(denial)}
          action={openSettings ? { label: t('openSettings'), onPress: openSettings } : undefined}
        />
      )}
    </Column>
  );
}
