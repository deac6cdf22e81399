export { default } from '@/screens/community/PostScreen';
