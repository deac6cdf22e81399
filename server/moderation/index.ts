import type { Area } from '../platform/area';

export const moderation: Area = {
  routes() {},
};
