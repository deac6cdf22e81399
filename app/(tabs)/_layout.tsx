export { default } from '@/screens/shell/TabsRoot';
