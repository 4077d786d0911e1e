export { TechniqueScreen as default } from '@/features/library/screens/TechniqueScreen';
