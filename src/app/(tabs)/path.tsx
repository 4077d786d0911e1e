export { PathScreen as default } from '@/features/level-path/screens/PathScreen';
