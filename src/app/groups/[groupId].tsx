export { GroupScreen as default } from '@/features/technique-manager/screens/GroupScreen';
