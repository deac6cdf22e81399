/** Code that a browser fetches after the first screen. Unlike with `React.lazy`, a failure can be retried. */
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

interface LateModule<Module> {
  /** Resolves to whether the module is now here. */
  load(): Promise<boolean>;
  /** Undefined until it has arrived. Asks on mount, and again when the connection returns. */
  useModule(onFailure: () => void): Module | undefined;
}

export function lateModule<Module>(importModule: () => Promise<Module>): LateModule<Module> {
  let arrived: Module | undefined;

  const load = async (): Promise<boolean> => {
    arrived ??= await importModule().catch(() => undefined);
    return arrived !== undefined;
  };

  function useModule(onFailure: () => void): Module | undefined {
    const [loaded, setLoaded] = useState(arrived);
    const fail = useEffectEvent(onFailure);
    useEffect(() => {
      if (loaded) return undefined;
      const ask = (): void => void load().then((isHere) => (isHere ? setLoaded(arrived) : fail()));
      ask();
      return onlineManager.subscribe((online) => online && ask());
    }, [loaded]);
    return loaded;
  }

  return { load, useModule };
}

export const animationRuntime = lateModule(() => import('./withAnimationRuntime'));
