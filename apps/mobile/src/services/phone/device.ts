import NetInfo from '@react-native-community/netinfo';
import { openSettings } from 'expo-linking';
import type { DeviceServices } from '../device';
import { camera } from './camera';
import { locator } from './locator';
import { files, records } from './storage';

// Its probe would call Google. Whether our own server answers, the queue finds out by sending.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceServices: DeviceServices = {
  records,
  files,
  camera,
  locator,
  openSettings,
  watchNetwork: (onOnline) =>
    NetInfo.addEventListener(({ isConnected }) => isConnected && onOnline()),
};
