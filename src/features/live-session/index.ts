export { recoverSessions } from './services/recoverSessions';
