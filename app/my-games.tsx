export { default } from '@/screens/games/MyGamesScreen';
