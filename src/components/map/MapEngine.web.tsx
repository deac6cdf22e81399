import { Suspense, lazy } from 'react';
import type { ComponentType, ReactElement } from 'react';
import type { MapEngineProps } from './mapTypes';

// Lists do not wait for the map, and outlive a connection that drops before it has loaded.
const LeafletMap = lazy<ComponentType<MapEngineProps>>(async () => {
  try {
    return await import('./LeafletMap');
  } catch {
    return { default: () => null };
  }
});

export function MapEngine(props: MapEngineProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
