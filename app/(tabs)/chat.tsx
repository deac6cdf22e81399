export { default } from '@/screens/shell/NoSuchPageScreen';
