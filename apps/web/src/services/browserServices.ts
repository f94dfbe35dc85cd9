import { HttpApiClient } from '@drumbun/mobile/src/services/api/HttpApiClient';
import type { Services } from '@drumbun/mobile/src/services/Services';
import { cookieTokens } from './cookieTokens';
import { DateInput } from './DateInput';
import { deviceServices } from './device';
import { documents } from './documents';
import { mapServices } from './map';
import { pushServices } from './push';
import { scannerServices } from './scanner';

function askBeforeClosing() {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

export function browserServices(apiUrl: string): Services {
  const api = new HttpApiClient(apiUrl, cookieTokens);
  return {
    api,
    documents,
    askBeforeClosing,
    DateInput,
    WebPage: null,
    ...deviceServices,
    ...pushServices(api),
    ...mapServices,
    ...scannerServices,
  };
}
