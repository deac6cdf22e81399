import type { Area } from '../platform/area';
import { finishByItself, lapseAtStart } from './endings';
import { readRoutes } from './readRoutes';
import { previewGame } from './sharing';
import { writeRoutes } from './writeRoutes';

export const games: Area = {
  routes(api, site) {
    readRoutes(api, site);
    writeRoutes(api, site);
  },
  sweeps: [lapseAtStart, finishByItself],
  preview: { page: 'game', describe: previewGame },
};
