export { default } from '@/screens/games/GameDetailScreen';
