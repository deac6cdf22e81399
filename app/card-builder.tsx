export { default } from '@/screens/card/CardBuilderScreen';
