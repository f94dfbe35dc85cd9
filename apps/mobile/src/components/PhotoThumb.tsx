import type { Photo } from '@drumbun/shared/contracts/photos';
import { fromByteArray } from 'base64-js';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { defineText } from '../i18n/i18n';
import { useFormat } from '../i18n/useFormat';
import { readPhoto } from '../services/photos';
import { useServices } from '../services/Services';
import { colors, radius } from '../theme/theme';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { useAction } from './ui/useAction';

const useText = defineText('photo', {
  en: { parcel: 'Parcel photo', signature: 'Signature' },
  ro: { parcel: 'Poza coletului', signature: 'Semnătura' },
});

/** Opens large when tapped; if it could not be fetched, a tap tries again. Key it by its id. */
export function PhotoThumb({ photo }: { photo: Pick<Photo, 'id' | 'kind' | 'takenAt'> }) {
  const label = useText()(photo.kind);
  const format = useFormat();
  const services = useServices();
  const [uri, setUri] = useState<string | null>();
  const [enlarged, setEnlarged] = useState(false);

  const load = useCallback(async () => {
    setUri(`data:image/jpeg;base64,${fromByteArray(await readPhoto(services, photo.id))}`);
  }, [services, photo.id]);
  useEffect(() => void load().catch(() => setUri(null)), [load]);
  const open = useAction(() => (uri ? setEnlarged(true) : load()));

  return (
    <>
      <Touchable aria-label={label} onPress={open.run} style={styles.thumb}>
        {uri === null && <ImageOff size={22} color={colors.textMuted} />}
        {!!uri && (
          <Image
            aria-hidden
            source={{ uri }}
            resizeMode={photo.kind === 'signature' ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {enlarged && !!uri && (
        <Sheet title={label} onClose={() => setEnlarged(false)}>
          <Image aria-label={label} source={{ uri }} resizeMode="contain" style={styles.large} />
          <Text variant="small" muted align="center">
            {format.dateTime(photo.takenAt)}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSoft,
    overflow: 'hidden',
  },
  large: { width: '100%', aspectRatio: 1, borderRadius: radius.md },
});
