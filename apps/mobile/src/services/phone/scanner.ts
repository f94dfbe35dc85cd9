import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import { BarcodeCamera } from '../../features/scanning/components/BarcodeCamera';
import { ALARM_BUZZ, type ScannerServices } from '../scanner';

const { Success, Warning } = NotificationFeedbackType;

export const scannerServices: ScannerServices = {
  BarcodeCamera,
  signalScan(signal) {
    if (signal === 'wrong') Vibration.vibrate([0, ...ALARM_BUZZ]);
    else void notificationAsync(signal === 'good' ? Success : Warning);
  },
};
