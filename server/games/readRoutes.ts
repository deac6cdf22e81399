import { myGamesSchema, searchSchema } from '@core/games/schemas';
import { found, idParams } from '../platform/http/api';
import type { Api } from '../platform/http/api';
import { sendJsonFromSql } from '../platform/http/jsonFromSql';
import type { Site } from '../platform/site';
import { readGame } from './detail';
import { listMyGames } from './myGames';
import { readOverview } from './overview';
import { searchPageJson } from './search';
import { calendarOf, findSharedGame } from './sharing';
import { readTeams } from './teams';

export function readRoutes(api: Api, site: Site): void {
  const oneGame = { config: { access: 'guest' }, schema: { params: idParams } } as const;

  api.get(
    '/games',
    { config: { access: 'guest-in-sql' }, schema: { querystring: searchSchema } },
    async ({ viewerId, query }, reply) => {
      const search = { viewerId, query, now: site.now() };
      const page = await sendJsonFromSql(site, reply, searchPageJson(search));
      if (!query.overview || query.cursor) return page;
      return { ...(JSON.parse(page) as object), overview: await readOverview(site.db, search) };
    },
  );

  api.get('/games/:id', oneGame, ({ viewerId, params }) =>
    readGame(site.db, site.now(), viewerId, params.id),
  );

  api.get('/games/:id/teams', oneGame, ({ viewerId, params }) =>
    readTeams(site.db, viewerId, params.id),
  );

  api.get('/games/:id/calendar.ics', oneGame, async ({ viewerId, params }, reply) => {
    const game = found(await findSharedGame(site, viewerId, params.id));
    reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', 'attachment; filename="game.ics"');
    return calendarOf(site, game);
  });

  api.get('/me/games', { schema: { querystring: myGamesSchema } }, ({ viewer, query }) =>
    listMyGames(site.db, site.now(), viewer.id, query),
  );
}
