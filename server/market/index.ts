import type { Area } from '../platform/area';

export const market: Area = {
  routes() {},
};
