export { default } from '@/screens/community/PostListScreen';
