import type { Area } from '../platform/area';

export const posts: Area = {
  routes() {},
};
