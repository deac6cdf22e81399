export { default } from '@/screens/community/EditPostScreen';
