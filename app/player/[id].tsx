export { default } from '@/screens/card/PlayerScreen';
