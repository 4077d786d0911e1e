export { RootLayout as default } from '@/navigation/RootLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/providers/RenderErrorScreen';

// A screen that a link opens has the tabs beneath it, so Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };
