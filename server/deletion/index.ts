import type { Area } from '../platform/area';

export const deletion: Area = {
  routes() {},
};
