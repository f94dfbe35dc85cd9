import { WHATSAPP_ACCOUNT } from '../whatsapp-stand-in.ts';
import { ACCOUNT_SET_UPS } from './accounts.ts';
import { DISPATCH_SET_UPS } from './dispatch.ts';
import { MESSAGING_SET_UPS } from './messaging.ts';

/** For the endpoints that refuse `exampleRequest`: they need a link, a signature or other records. */
export const SET_UPS = new Map([...ACCOUNT_SET_UPS, ...DISPATCH_SET_UPS, ...MESSAGING_SET_UPS]);

/** The server's settings that they rely on. */
export const SET_UP_ENV = { ...WHATSAPP_ACCOUNT, SUPPORT_EMAIL: 'support@example.com' };
