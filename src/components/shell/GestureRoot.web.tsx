/** On the web, whatever uses gestures brings its own root, so the first screen loads without the library. */
export { View as GestureRoot } from 'react-native';
