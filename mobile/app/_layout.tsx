export { CrashScreen as ErrorBoundary } from '../components/navigation/CrashScreen';
export { RootLayout as default } from '../components/navigation/RootLayout';

/** A screen opened from a link or notification has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
