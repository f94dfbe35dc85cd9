import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { MapUnavailable } from '../../components/map/MapUnavailable';
import type { MapServices } from '../map';
import { GoogleMap } from './GoogleMap';

// Google's map ends the app if the build has no key.
const hasKey = Boolean(Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]);

export const mapServices: MapServices = { MapSurface: hasKey ? GoogleMap : MapUnavailable };
