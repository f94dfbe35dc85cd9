import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import type { BarcodeCameraProps } from '../../../services/scanner';
import { colors, radius, space } from '../../../theme/theme';
import { useScanText } from '../text';
import { CameraUnavailable } from './CameraUnavailable';

// Only our own kind, so that the shop barcodes on a reused box raise no alarm.
const OUR_LABELS: BarcodeSettings = { barcodeTypes: ['code128'] };

export function BarcodeCamera({ onSee }: BarcodeCameraProps) {
  const t = useScanText();
  const [permission] = useCameraPermissions({ request: true });
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);

  if (failed || permission?.granted === false) return <CameraUnavailable />;
  return (
    <View style={styles.finder}>
      {permission && (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={OUR_LABELS}
          onBarcodeScanned={({ data }) => onSee(data)}
          onMountError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.aim} />
      <View style={styles.torch}>
        <Button
          iconOnly
          tone="quiet"
          icon={torch ? FlashlightOff : Flashlight}
          label={t(torch ? 'torchOff' : 'torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finder: {
    height: 168,
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  aim: { height: 2, marginHorizontal: space.xxl, backgroundColor: colors.primary },
  torch: { position: 'absolute', top: space.sm, right: space.sm },
});
