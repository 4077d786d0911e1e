import { unavailableBilling } from '@/infrastructure/billing/unavailableBilling';
import { createDeviceServices } from '@/infrastructure/deviceServices';
import { registerApp } from '@/providers/registerApp';

registerApp({ ...createDeviceServices(), billing: unavailableBilling });
