import { Platform } from 'react-native';

/** Fills its parent, and tells a browser that nothing changing inside it can move anything outside. */
export const sealed = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  ...Platform.select({ web: { contain: 'size layout' } }),
} as const;
