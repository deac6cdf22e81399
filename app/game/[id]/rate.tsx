export { default } from '@/screens/card/RatePlayersScreen';
