export { default } from '@/screens/community/CommunityScreen';

// On the web each route is a file of its own. With these two at hand, posts open at once, and offline too.
if (process.env.EXPO_OS === 'web') {
  // If this fails, opening one asks for its file again.
  Promise.all([import('../post/[id]'), import('../post/new')]).catch(() => {});
}
