import { createContext, use, type ComponentType } from 'react';
import type { ApiClient } from './api/ApiClient';
import type { DateInputProps } from './DateInput';
import type { DeviceServices } from './device';
import type { Documents } from './Documents';
import type { MapServices } from './map';
import type { PushServices } from './push';
import type { ScannerServices } from './scanner';

/** What differs between a phone and a browser. Each entry point hands in its own. */
export type Services = DeviceServices &
  MapServices &
  PushServices &
  ScannerServices & {
    api: ApiClient;
    documents: Documents;
    /** Has a browser ask before its tab closes, until the returned function is called. */
    askBeforeClosing?(): () => void;
    DateInput: ComponentType<DateInputProps>;
    /** Shows a web-only page inside the phone app; null in the browser, which has those pages. */
    WebPage: ComponentType<{ url: string }> | null;
  };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Rendered outside Root');
  return services;
}
