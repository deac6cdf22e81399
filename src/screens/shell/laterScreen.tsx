/** A phone has every screen in its bundle. The web sibling fetches them after Home. */
import type { ComponentType } from 'react';
import * as screens from '../beyondHome';

export const laterScreen = (name: keyof typeof screens): ComponentType => screens[name];

export function useRestOfApp(_homeIsUp: boolean): void {}
