export { MoreOptionsScreen as default } from '@/features/session-setup/screens/MoreOptionsScreen';
