export { default } from '@/screens/games/TeamsScreen';
