import Constants from 'expo-constants';
import { HttpApiClient } from '../api/HttpApiClient';
import type { Services } from '../Services';
import { DateInput } from './DateInput';
import { deviceServices } from './device';
import { documents } from './documents';
import { mapServices } from './map';
import { pushServices } from './push';
import { scannerServices } from './scanner';
import { secureTokens } from './secureTokens';
import { WebPage } from './WebPage';

export function phoneServices(): Services {
  const api = new HttpApiClient(String(Constants.expoConfig?.extra?.apiUrl), secureTokens);
  return {
    api,
    documents,
    DateInput,
    WebPage,
    ...deviceServices,
    ...pushServices(api),
    ...mapServices,
    ...scannerServices,
  };
}
