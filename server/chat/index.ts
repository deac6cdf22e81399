import type { Area } from '../platform/area';

export const chat: Area = {
  routes() {},
};
