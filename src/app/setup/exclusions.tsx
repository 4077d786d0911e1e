export { ExclusionsScreen as default } from '@/features/session-setup/screens/ExclusionsScreen';
