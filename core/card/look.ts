/** The choices that draw a player's sprite. The theme gives each name its colour. */

export const COMPLEXIONS = ['fair', 'light', 'tan', 'olive', 'brown', 'deep'] as const;
export const HAIR_STYLES = [
  'short',
  'buzz',
  'parted',
  'curly',
  'bob',
  'ponytail',
  'bun',
  'long',
  'bald',
] as const;
export const HAIR_COLORS = ['black', 'brown', 'blond', 'red', 'silver', 'violet'] as const;
export const ACCESSORIES = ['none', 'headband', 'goggles', 'wristbands', 'sleeve'] as const;
export const JERSEY_COLORS = [
  'orange',
  'red',
  'blue',
  'green',
  'purple',
  'gold',
  'white',
  'black',
] as const;

export interface Look {
  skin: (typeof COMPLEXIONS)[number];
  hair: (typeof HAIR_STYLES)[number];
  hairColor: (typeof HAIR_COLORS)[number];
  accessory: (typeof ACCESSORIES)[number];
  jersey: (typeof JERSEY_COLORS)[number];
  trim: (typeof JERSEY_COLORS)[number];
  number: number;
}

export const DEFAULT_LOOK: Look = {
  skin: 'light',
  hair: 'short',
  hairColor: 'black',
  accessory: 'headband',
  jersey: 'orange',
  trim: 'white',
  number: 7,
};
