import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Shape } from './canvas';

/** A browser would blur the edge of a pixel that falls between two of the screen's. */
const CRISP = { shapeRendering: 'crispEdges' };

export function Shapes({ shapes }: { shapes: Shape[] }): ReactElement[] {
  return shapes.map(({ color, path }) => <Path key={color} d={path} fill={color} {...CRISP} />);
}
