export { default } from '@/screens/market/MyListingsScreen';
