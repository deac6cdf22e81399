import { refreshSchema, signInSchema, signUpSchema } from '@core/accounts/schemas';
import type { Area } from '../platform/area';
import { signIn, signUp } from './emailSignIn';
import { dropExpired } from './expiry';
import { readMe } from './me';
import { refreshSession, signOut } from './sessions';

export const accounts: Area = {
  sweeps: [dropExpired],
  routes(api, site) {
    const config = { access: 'open', rate: 'authPerAddress' } as const;

    api.post('/auth/signup', { config, schema: { body: signUpSchema } }, async ({ body }, reply) =>
      reply.code(201).send(await signUp(site, body)),
    );

    api.post('/auth/login', { config, schema: { body: signInSchema } }, ({ body }) =>
      signIn(site, body),
    );

    api.post(
      '/auth/refresh',
      { config: { access: 'open' }, schema: { body: refreshSchema } },
      ({ body }) => refreshSession(site, body.refreshToken),
    );

    api.post(
      '/auth/logout',
      { config: { access: 'open' }, schema: { body: refreshSchema } },
      async ({ body }, reply) => {
        await signOut(site, body.refreshToken);
        return reply.code(204).send();
      },
    );

    api.get('/me', ({ viewer }) => readMe(site.db, viewer.id));
  },
};
