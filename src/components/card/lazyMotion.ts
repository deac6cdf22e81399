/** The animation runtime is large and loads late. If a browser cannot fetch it, cards do without. */
import { lazy } from 'react';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import type * as Motion from '../withAnimationRuntime';

type TallyProps = ComponentProps<typeof Motion.Tally>;

export const loadMotion = (): Promise<typeof Motion> => import('../withAnimationRuntime');

export const Tally = lazy<ComponentType<TallyProps>>(() =>
  loadMotion().then(
    (motion) => ({ default: motion.Tally }),
    () => ({ default: Uncounted }),
  ),
);

export const Turn = lazy<ComponentType<{ children: ReactNode }>>(() =>
  loadMotion().then(
    (motion) => ({ default: motion.Turn }),
    () => ({ default: Unmoved }),
  ),
);

function Uncounted({ to, children }: TallyProps): ReactNode {
  return children(to);
}

function Unmoved({ children }: { children: ReactNode }): ReactNode {
  return children;
}
