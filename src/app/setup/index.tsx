export { SessionSetupScreen as default } from '@/features/session-setup/screens/SessionSetupScreen';
