import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

// The engine's messages name identifiers. Any other message can quote a price, a measurement or typed text.
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError'];

function scrubException(exception: Sentry.Exception): Sentry.Exception {
  const isEngineError = ENGINE_ERROR_TYPES.includes(exception.type ?? '');
  return { ...exception, value: isEngineError ? exception.value?.replace(/\?\S+|\d+/g, '#') : '[Filtered]' };
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: event.user && { id: event.user.id },
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
  };
}

/** Without `dsn` the SDK is not started, and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs, console output and touch labels. Unlike beforeSend, this also covers native crashes.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
  }

  return {
    setUser(user) {
      Sentry.setUser(user && { id: user.id });
      Sentry.setTag('role', user?.role ?? 'none');
    },
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
