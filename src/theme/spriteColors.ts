/** The colours of the card's art. A pair is a colour and its shade. */
import type { Frame } from '@core/card/honours';
import type { Look } from '@core/card/look';

type Pair = readonly [base: string, shade: string];

export const complexionColors: Record<Look['skin'], Pair> = {
  fair: ['#FFE3CF', '#EDBBA0'],
  light: ['#F7CFA6', '#DBA57C'],
  tan: ['#E3AC78', '#C08554'],
  olive: ['#C4915C', '#9E6D40'],
  brown: ['#9C6440', '#7A482C'],
  deep: ['#6E452E', '#52301F'],
};

export const hairColors: Record<Look['hairColor'], Pair> = {
  black: ['#3B3348', '#251F2F'],
  brown: ['#7D4B2A', '#58321B'],
  blond: ['#F0C75E', '#C6963A'],
  red: ['#D4552F', '#9F3920'],
  silver: ['#D9DCE8', '#A0A5BC'],
  violet: ['#A66BF0', '#7847BE'],
};

/** The third colour prints the number. */
export const jerseyColors: Record<Look['jersey'], readonly [...Pair, print: string]> = {
  orange: ['#F58220', '#C75F10', '#FFFFFF'],
  red: ['#E0413F', '#AB2A30', '#FFFFFF'],
  blue: ['#3585E8', '#225FB5', '#FFFFFF'],
  green: ['#2FA660', '#1E7A47', '#FFFFFF'],
  purple: ['#8B52D9', '#6538A8', '#FFFFFF'],
  gold: ['#FFCE3D', '#D49E1C', '#2A2140'],
  white: ['#F2F2F7', '#BFC2D6', '#2A2140'],
  black: ['#34344A', '#222233', '#FFFFFF'],
};

export const artColors = {
  outline: '#14121F',
  white: '#FFFFFF',
  lens: '#9BE3FF',
  ball: '#F0762B',
  seam: '#7A3210',
  backdrop: '#4B5085',
  castShadow: '#00000045',
} as const;

interface FrameColors {
  metal: string;
  shadow: string;
  /** From the top of the sky down to the horizon. */
  sky: readonly [string, string, string];
  city: string;
  lights: string;
  floor: Pair;
}

/** Each frame has its own hour of the day. `metal` is also text, on the panel and on the top of its sky. */
export const frameColors: Record<Frame, FrameColors> = {
  bronze: {
    metal: '#F0A872',
    shadow: '#8A5230',
    sky: ['#23445C', '#356580', '#5590A0'],
    city: '#2C526B',
    lights: '#8FC3C9',
    floor: ['#3F8A6B', '#8CCBAA'],
  },
  silver: {
    metal: '#D5DCEE',
    shadow: '#757E9C',
    sky: ['#43397A', '#7A4F8F', '#C9708A'],
    city: '#4E3C75',
    lights: '#FFC9A3',
    floor: ['#4A6FB5', '#9DB9EE'],
  },
  gold: {
    metal: '#FFD54F',
    shadow: '#A8841A',
    sky: ['#2B2F66', '#3D4285', '#5A58A3'],
    city: '#272A5A',
    lights: '#FFD54F',
    floor: ['#BC7A38', '#EBB877'],
  },
  diamond: {
    metal: '#8FF0FF',
    shadow: '#3A8FC4',
    sky: ['#1B1648', '#38237A', '#7034A8'],
    city: '#1E1650',
    lights: '#8FF0FF',
    floor: ['#27306E', '#FF8AD8'],
  },
};
