import { captureException, init, type ErrorEvent } from '@sentry/react-native';

import type { Phone } from './phone';

/** Built from an allow-list. An error's message can quote a name or an amount, so only its type and place leave. */
function anonymousEvent({
  event_id,
  timestamp,
  platform,
  level,
  release,
  exception,
  debug_meta,
}: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type = '', stacktrace }) => ({
    type: /^\w*Error$/.test(type) ? type : 'Error',
    stacktrace: {
      frames: stacktrace?.frames?.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
      })),
    },
  }));
  // The bundle's id, by which Sentry finds the source map.
  const images = debug_meta?.images?.filter(({ type }) => type === 'sourcemap');
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    exception: { values },
    debug_meta: { images },
  };
}

export function startCrashReports(dsn: string | undefined, release: string): Phone['reportCrash'] {
  if (dsn) {
    init({
      dsn,
      release,
      beforeSend: anonymousEvent,
      // Native crash reports and session pings would not pass through the allow-list.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
    });
  }
  return (error) => void captureException(error);
}
