export { CombinationScreen as default } from '@/features/library/screens/CombinationScreen';
