export { SessionDetailScreen as default } from '@/features/history/screens/SessionDetailScreen';
