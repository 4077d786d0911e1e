export { CombinationEditorScreen as default } from '@/features/combination-builder/screens/CombinationEditorScreen';
