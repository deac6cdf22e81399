import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { useIsOnline } from '@/api/online';
import { animationRuntime, lateModule } from '@/components/lateModule';
import { Skeleton } from '@/components/lists/QueryGap';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import type * as Screens from '../beyondHome';

/** Long enough for the map to draw its pins. */
const QUIET_MS = 300;

const screens = lateModule(() => import('../beyondHome'));

/** A route that waits for its screen's code. */
export function laterScreen(name: keyof typeof Screens): ComponentType {
  return function LaterScreen(): ReactElement {
    const [failed, setFailed] = useState(false);
    const Loaded = screens.useModule(() => setFailed(true))?.[name];
    return Loaded ? <Loaded /> : <Waiting failed={failed} />;
  };
}

function Waiting({ failed }: { failed: boolean }): ReactElement {
  const words = useWords(commonStrings);
  const online = useIsOnline();
  // An upgrade renames the file, and only a fresh page knows the new name. No form is open yet.
  const retry = { label: words.retry, onPress: () => location.reload() };
  return (
    <Screen tab={useSegments()[0] === '(tabs)'} scroll>
      {!failed && <Skeleton />}
      {failed && online && (
        <StateNote icon="warningDiamond" title={words.loadFailed} actions={[retry]} />
      )}
      {failed && !online && (
        <StateNote icon="wifi" title={words.offline} body={words.offlineHint} />
      )}
    </Screen>
  );
}

/** Fetches all else once Home has its list and map, so that screens open at once, offline too. */
export function useRestOfApp(homeIsUp: boolean): void {
  useEffect(() => {
    if (!homeIsUp) return;
    const fetchRest = (): void => void screens.load().then(animationRuntime.load);
    import('@/components/map/LeafletMap').then(() => setTimeout(fetchRest, QUIET_MS), fetchRest);
  }, [homeIsUp]);
}
