export { StyleSelectionScreen as default } from '@/features/session-setup/screens/StyleSelectionScreen';
