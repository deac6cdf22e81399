import type { ReactElement } from 'react';

export interface PagerProps {
  index: number;
  onChange(index: number): void;
  /** A swipe has begun, so the neighbouring pages are about to show. */
  onSwipe(): void;
  /** One keyed element for each page. */
  children: ReactElement[];
}
