import { randomUUID } from 'node:crypto';
import { alertSchema, MAX_ALERTS } from '@core/alerts/schemas';
import type { Alert } from '@core/alerts/types';
import type { Page } from '@core/paging';
import { Refusal } from '@core/refusal';
import type { Area } from '../platform/area';
import { lockName } from '../platform/database/transactions';
import type { Db } from '../platform/database/types';
import { found, idParams } from '../platform/http/api';
import { createOnce } from '../platform/http/createOnce';
import { alertRow } from './alertRow';

const ALERT_COLUMNS = [
  'id',
  'districtCode',
  'lat',
  'lng',
  'radiusKm',
  'days',
  'fromHour',
  'toHour',
  'timeZone',
] as const;

const TOO_MANY = {
  en: `You can have ${MAX_ALERTS} alerts. Delete one first.`,
  ko: `알림은 ${MAX_ALERTS}개까지 만들 수 있어요. 하나를 먼저 지워 주세요.`,
};

function alertsOf(db: Db, userId: string): Promise<Alert[]> {
  return db
    .selectFrom('alerts')
    .select(ALERT_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('seq')
    .execute();
}

export const alerts: Area = {
  routes(api, site) {
    const config = { access: 'player' } as const;

    api.get('/me/alerts', async ({ viewer }): Promise<Page<Alert>> => ({
      items: await alertsOf(site.db, viewer.id),
      nextCursor: null,
    }));

    api.post('/me/alerts', { config, schema: { body: alertSchema } }, ({ viewer, body }, reply) =>
      createOnce(site, reply, async (tx) => {
        await lockName(tx, `alerts:${viewer.id}`);
        if ((await alertsOf(tx, viewer.id)).length >= MAX_ALERTS)
          throw new Refusal('wrong_state', TOO_MANY);
        return tx
          .insertInto('alerts')
          .values({ id: randomUUID(), userId: viewer.id, ...alertRow(body) })
          .returning(ALERT_COLUMNS)
          .executeTakeFirstOrThrow();
      }),
    );

    api.put(
      '/me/alerts/:id',
      { config, schema: { params: idParams, body: alertSchema } },
      async ({ viewer, params, body }) =>
        found(
          await site.db
            .updateTable('alerts')
            .set(alertRow(body))
            .where('id', '=', params.id)
            .where('userId', '=', viewer.id)
            .returning(ALERT_COLUMNS)
            .executeTakeFirst(),
        ),
    );

    api.delete(
      '/me/alerts/:id',
      { schema: { params: idParams } },
      async ({ viewer, params }, reply) => {
        found(
          await site.db
            .deleteFrom('alerts')
            .where('id', '=', params.id)
            .where('userId', '=', viewer.id)
            .returning('id')
            .executeTakeFirst(),
        );
        return reply.code(204).send();
      },
    );
  },
};
