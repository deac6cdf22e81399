export { default } from '@/screens/chat/ChatsScreen';
