export { default } from '@/screens/market/ListingScreen';
