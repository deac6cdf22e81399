export { default } from '@/screens/games/CreateGameScreen';
