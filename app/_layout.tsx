export { default } from '@/screens/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/CrashScreen';

/** A shared link opens on top of Home. */
export const unstable_settings = { anchor: '(tabs)' };
