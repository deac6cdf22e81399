export { default } from '@/screens/home/AlertsScreen';
