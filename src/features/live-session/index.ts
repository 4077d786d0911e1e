export { recoverSessions } from './services/recoverSessions';
export { storeSession } from './services/storeSession';
