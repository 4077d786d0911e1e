export { LevelScreen as default } from '@/features/level-path/screens/LevelScreen';
