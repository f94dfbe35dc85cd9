import type { ApiClient } from '../api/ApiClient';
import type { DeviceServices } from '../device';

export const deviceServices: (api: ApiClient) => DeviceServices = () => ({});
