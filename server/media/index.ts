import type { Area } from '../platform/area';

export const media: Area = {
  routes() {},
};
