export { default } from '@/screens/games/EditGameScreen';
