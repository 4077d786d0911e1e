export { StyleEditorScreen as default } from '@/features/style-builder/screens/StyleEditorScreen';
