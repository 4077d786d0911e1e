export { SummaryScreen as default } from '@/features/live-session/screens/SummaryScreen';
