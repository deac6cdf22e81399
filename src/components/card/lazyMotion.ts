/** The animation runtime is large, so it loads only for a card that is about to move. */
import { lazy } from 'react';
import type { ComponentType, ReactNode } from 'react';
import type * as Motion from '../withAnimationRuntime';

export const loadMotion = (): Promise<typeof Motion> => import('../withAnimationRuntime');

export const Tally = lazy(async () => ({ default: (await loadMotion()).Tally }));

/** An offline browser cannot fetch the motion, and the card then turns without it. */
export const Turn = lazy<ComponentType<{ children: ReactNode }>>(() =>
  loadMotion().then(
    (motion) => ({ default: motion.Turn }),
    () => ({ default: Unmoved }),
  ),
);

function Unmoved({ children }: { children: ReactNode }): ReactNode {
  return children;
}
