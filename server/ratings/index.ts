import type { Area } from '../platform/area';

export const ratings: Area = {
  routes() {},
};
