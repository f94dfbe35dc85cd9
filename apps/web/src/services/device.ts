import type { DeviceServices } from '@drumbun/mobile/src/services/device';
import { Linking } from 'react-native';
import { camera } from './camera';
import { locator } from './locator';
import { files, records } from './storage';

const MAPS = 'https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=';

// In a new tab; expo-linking would leave the console.
const openLink = (url: string) => Linking.openURL(url);

export const deviceServices: DeviceServices = {
  records,
  files,
  camera,
  locator,
  openSettings: null,
  openLink,
  navigateTo: (destination) => openLink(MAPS + encodeURIComponent(destination)),
  watchNetwork(onChange) {
    const watching = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, onChange, { signal: watching.signal });
    return () => watching.abort();
  },
};
