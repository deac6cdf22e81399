export { default } from '@/screens/account/LegalScreen';
