import type { DeviceServices } from '@drumbun/mobile/src/services/device';
import { camera } from './camera';
import { locator } from './locator';
import { files, records } from './storage';

export const deviceServices: DeviceServices = {
  records,
  files,
  camera,
  locator,
  openSettings: null,
  watchNetwork(onOnline) {
    addEventListener('online', onOnline);
    return () => removeEventListener('online', onOnline);
  },
};
