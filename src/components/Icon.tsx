import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';
import { iconSources } from './iconSources';

export type IconName = keyof typeof iconSources;

interface IconProps {
  name: IconName;
  color?: keyof typeof colors;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactElement {
  const shapes = iconSources[name].match(/ d="[^"]+/g) ?? [];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      {shapes.map((shape) => (
        <Path key={shape} d={shape.slice(4)} fill={colors[color]} />
      ))}
    </Svg>
  );
}
