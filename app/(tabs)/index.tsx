export { default } from '@/screens/home/HomeScreen';

/** On the web each route is a file of its own. Game Detail's is fetched once Home is up, so a row opens at once. */
const PREFETCH_AFTER_MS = 1500;

if (process.env.EXPO_OS === 'web') {
  // If this fails, opening a game asks for the file again.
  setTimeout(() => void import('../game/[id]').catch(() => {}), PREFETCH_AFTER_MS);
}
