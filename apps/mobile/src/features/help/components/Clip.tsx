import type { Role } from '@drumbun/shared/contracts/common';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { useLanguage } from '../../../i18n/i18n';
import { useServices } from '../../../services/Services';
import { colors, radius } from '../../../theme/theme';
import { useHelpText } from '../text';

export function Clip({ role }: { role: Role }) {
  const t = useHelpText();
  const player = useVideoPlayer(`${useServices().api.url}/clips/${role}-${useLanguage()}.mp4`);
  return (
    <Card title={t('watch')}>
      <VideoView
        player={player}
        playsInline
        style={[styles.clip, role === 'driver' && styles.upright]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  clip: {
    width: '100%',
    aspectRatio: 1280 / 870,
    alignSelf: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceSoft,
  },
  upright: { width: 260, aspectRatio: 584 / 1310 },
});
