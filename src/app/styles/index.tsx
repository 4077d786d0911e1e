export { StyleListScreen as default } from '@/features/style-builder/screens/StyleListScreen';
