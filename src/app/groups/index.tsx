export { GroupListScreen as default } from '@/features/technique-manager/screens/GroupListScreen';
