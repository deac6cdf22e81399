export { default } from '@/screens/market/MarketScreen';
