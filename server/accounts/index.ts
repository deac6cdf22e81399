import {
  newPasswordSchema,
  phoneCodeSchema,
  phoneSchema,
  refreshSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@core/accounts/schemas';
import type { Area } from '../platform/area';
import { languageOf } from '../platform/http/api';
import { signIn, signUp } from './emailSignIn';
import { dropExpired } from './expiry';
import { readMe } from './me';
import { admitResetRequest, mailResetLink, resetPassword } from './passwordReset';
import { requestCode, signInWithCode } from './phoneSignIn';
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
      '/auth/phone/request',
      { config: { access: 'open', rate: 'codesPerAddress' }, schema: { body: phoneSchema } },
      async (request, reply) => {
        const code = await requestCode(site, request.body.phone, languageOf(request));
        return site.config.demo ? { code } : reply.code(204).send();
      },
    );

    api.post('/auth/phone/verify', { config, schema: { body: phoneCodeSchema } }, ({ body }) =>
      signInWithCode(site, body),
    );

    const mailing = new Set<Promise<void>>();
    api.addHook('onClose', () => Promise.all(mailing));
    api.post(
      '/auth/password/request',
      {
        config: { access: 'open', rate: 'resetsPerAddress' },
        schema: { body: resetRequestSchema },
      },
      async (request, reply) => {
        const { email } = request.body;
        await admitResetRequest(site, email);
        // The account is looked up only after the answer, so neither it nor its delay tells who has one.
        await reply.code(204).send();
        const mail = mailResetLink(site, email, languageOf(request))
          .catch((error: unknown) => site.log.error({ err: error }, 'reset mail failed'))
          .finally(() => mailing.delete(mail));
        mailing.add(mail);
      },
    );

    api.post(
      '/auth/password/reset',
      { config, schema: { body: newPasswordSchema } },
      async ({ body }, reply) => {
        await resetPassword(site, body);
        return reply.code(204).send();
      },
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
