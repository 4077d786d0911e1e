export { NewAchievementCards } from './components/NewAchievementCards';
export { achievementUnlockSchema } from './domain/achievements';
export {
  insertAchievementUnlock,
  readAchievementUnlocks,
  unlockEarnedAchievements,
} from './repositories/achievementRepository';
