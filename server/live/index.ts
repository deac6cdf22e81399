import type { Area } from '../platform/area';

export const live: Area = {
  routes() {},
};
