import { createRequiredContext } from '../createRequiredContext';
import type { AppDatabase } from './appDatabase';

export const [DatabaseContext, useDatabase] = createRequiredContext<AppDatabase>('DatabaseContext');
