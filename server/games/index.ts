import type { Area } from '../platform/area';

export const games: Area = {
  routes() {},
};
