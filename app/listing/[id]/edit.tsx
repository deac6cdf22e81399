export { default } from '@/screens/market/EditListingScreen';
