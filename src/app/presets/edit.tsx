export { PresetEditorScreen as default } from '@/features/session-setup/screens/PresetEditorScreen';
