import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { createDeviceServices } from '@/infrastructure/deviceServices';
import { registerApp } from '@/providers/registerApp';

import { createDevBilling } from './billing/devBilling';
import { DevOverlay } from './panel/DevOverlay';
import { createPreviewStandIns } from './preview/previewStandIns';

const isPreview = Platform.OS === 'web';

function startDevApp(): void {
  const services = { ...createDeviceServices(), ...(isPreview && createPreviewStandIns()) };
  const { billing, network, fakeBilling } = createDevBilling(services);
  registerApp({ ...services, billing, network }, <DevOverlay fakeBilling={fakeBilling} />);
}

// Expo serves `/` without the isolation headers that SQLite needs, and every other path with them.
if (isPreview && !window.crossOriginIsolated && window.location.pathname === '/') {
  window.location.replace('/(tabs)');
} else {
  startDevApp();
}
