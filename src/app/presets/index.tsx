export { PresetListScreen as default } from '@/features/session-setup/screens/PresetListScreen';
