export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/CrashScreen';
export { RootLayout as default } from '@/features/shell/screens/RootLayout';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
