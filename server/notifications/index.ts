import * as yup from 'yup';
import { notificationSettingsSchema, readNoticesSchema } from '@core/notifications/schemas';
import { pagingFields } from '@core/pagingFields';
import type { Area } from '../platform/area';
import { dropOldNotices, listNotices, markNoticesRead } from './inbox';
import { changeSettings, readSettings } from './settings';

export const notifications: Area = {
  sweeps: [dropOldNotices],
  routes(api, site) {
    api.get(
      '/me/notifications',
      { schema: { querystring: yup.object(pagingFields) } },
      ({ viewer, query }) => listNotices(site.db, viewer.id, query),
    );

    api.post(
      '/me/notifications/read',
      { config: { whileSuspended: true, rate: 'readMarks' }, schema: { body: readNoticesSchema } },
      async ({ viewer, body }, reply) => {
        await site.transact((tx) => markNoticesRead(tx, viewer.id, body.ids));
        return reply.code(204).send();
      },
    );

    api.get('/me/notification-settings', ({ viewer }) => readSettings(site.db, viewer.id));

    api.patch(
      '/me/notification-settings',
      { schema: { body: notificationSettingsSchema } },
      ({ viewer, body }) => changeSettings(site.db, viewer.id, body),
    );
  },
};
