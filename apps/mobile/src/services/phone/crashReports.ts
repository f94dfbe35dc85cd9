import { init, type ErrorEvent } from '@sentry/react-native';

/** Whatever an error's message may quote of a person: text in quotes, links, emails and numbers. */
const PERSONAL = /"[^"]*"|\S+:\/\/\S+|\S+@\S+|\+?\d[\d ().-]{4,}\d|[\w.-]{32,}/g;

/** Off without a DSN. A report says where the code failed, and nothing about who was using it. */
export function reportCrashes(dsn: string | undefined) {
  if (!dsn) return;
  init({
    dsn,
    // They hold addresses and console output, and no hook reaches the ones that native code takes.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    beforeSend: withoutPersonalData,
  });
}

function withoutPersonalData({ request, user, extra, message, ...event }: ErrorEvent): ErrorEvent {
  for (const exception of event.exception?.values ?? [])
    exception.value = exception.value?.replace(PERSONAL, '[removed]');
  return event;
}
