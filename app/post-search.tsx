export { default } from '@/screens/community/PostSearchScreen';
