export { LevelUnlockCard } from './components/LevelUnlockCard';
export { NextLevelCard } from './components/NextLevelCard';
export { levelCompletionSchema, listCompletions, listReachedLevels } from './domain/levelProgress';
export { useLevels } from './queries/levelQueries';
export { completeLevel, readLevels } from './repositories/levelRepository';
