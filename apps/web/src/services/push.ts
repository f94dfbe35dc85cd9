import type { ApiClient } from '@drumbun/mobile/src/services/api/ApiClient';
import type { PushServices } from '@drumbun/mobile/src/services/push';

export const pushServices: (api: ApiClient) => PushServices = () => ({});
