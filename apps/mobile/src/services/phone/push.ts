import type { ApiClient } from '../api/ApiClient';
import type { PushServices } from '../push';

export const pushServices: (api: ApiClient) => PushServices = () => ({});
