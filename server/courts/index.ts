import type { Area } from '../platform/area';

export const courts: Area = {
  routes() {},
};
