export { LiveSessionScreen as default } from '@/features/live-session/screens/LiveSessionScreen';
