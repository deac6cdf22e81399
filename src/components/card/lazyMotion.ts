/** The animation runtime is large, so it loads only for a card that is about to move. */
import { lazy } from 'react';

export const loadMotion = () => import('./CardMotion');

export const Tally = lazy(async () => ({ default: (await loadMotion()).Tally }));
export const Turn = lazy(async () => ({ default: (await loadMotion()).Turn }));
