import NetInfo from '@react-native-community/netinfo';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { DeviceServices } from '../device';
import { camera } from './camera';
import { locator } from './locator';
import { files, records } from './storage';

// Its probe would call Google. Whether our own server answers, the queue finds out by sending.
NetInfo.configure({ reachabilityShouldRun: () => false });

const MAPS = Platform.OS === 'ios' ? 'https://maps.apple.com/?dirflg=d&daddr=' : 'geo:0,0?q=';

export const deviceServices: DeviceServices = {
  records,
  files,
  camera,
  locator,
  openSettings,
  openLink: openURL,
  navigateTo: (destination) => openURL(MAPS + encodeURIComponent(destination)),
  watchNetwork: (onChange) => NetInfo.addEventListener(onChange),
};
