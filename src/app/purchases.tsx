export { PurchasesScreen as default } from '@/features/billing/screens/PurchasesScreen';
