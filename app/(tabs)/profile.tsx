export { default } from '@/screens/card/MyCardScreen';
