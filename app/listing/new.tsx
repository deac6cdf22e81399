export { default } from '@/screens/market/NewListingScreen';
