/** Bugsnag, only when the build has its key. A report holds the stack, the device and the user's id. */
import Bugsnag from '@bugsnag/expo';

export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  // Console and network breadcrumbs would carry message bodies, tokens and coordinates.
  if (apiKey) Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['state'] });
}

export function setCrashUser(userId: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(userId);
}

export function reportCrash(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
