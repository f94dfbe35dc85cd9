import type { ApiClient } from '@drumbun/mobile/src/services/api/ApiClient';
import type { DeviceServices } from '@drumbun/mobile/src/services/device';

export const deviceServices: (api: ApiClient) => DeviceServices = () => ({});
