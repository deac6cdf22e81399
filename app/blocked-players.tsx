export { default } from '@/screens/account/BlockedPlayersScreen';
