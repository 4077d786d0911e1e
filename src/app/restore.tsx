export { RestoreScreen as default } from '@/features/billing/screens/RestoreScreen';
