/** Pixel type for headings, labels and numbers; the system's face for prose and for all that people write. */
import type { TextStyle } from 'react-native';

export const faces = {
  pixel: 'Galmuri11-Bold',
  arcade: 'PressStart2P-Regular',
  mono: 'SpaceMono-Regular',
} as const;

export const typeStyles = {
  title: { fontFamily: faces.pixel, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: faces.pixel, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: faces.pixel, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: faces.pixel, fontSize: 12, lineHeight: 16 },
  /** Latin only: the wordmark, PG, OVR. */
  mark: { fontFamily: faces.arcade, fontSize: 12, lineHeight: 16 },
  distance: { fontFamily: faces.mono, fontSize: 13, lineHeight: 20 },
  headline: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeStyles;
