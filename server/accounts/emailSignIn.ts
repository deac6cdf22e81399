import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { SignInInput, SignUpInput } from '@core/accounts/schemas';
import type { Tokens } from '@core/accounts/types';
import { Refusal } from '@core/refusal';
import { violates } from '../platform/database/transactions';
import { resetRate, spendRate } from '../platform/rateLimits';
import type { Site } from '../platform/site';
import { startSession } from './sessions';

export async function signUp(site: Site, { email, password }: SignUpInput): Promise<Tokens> {
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hash(password),
    createdAt: site.now(),
  };
  try {
    return await site.transact(async (tx) => {
      await tx.insertInto('users').values(user).execute();
      return startSession(tx, site, user.id);
    });
  } catch (error) {
    throw violates(error, 'users_email_unique') ? new Refusal('account_exists') : error;
  }
}

export async function signIn(site: Site, { email, password }: SignInInput): Promise<Tokens> {
  await spendRate(site, 'signInPerAccount', email);
  const user = await site.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user?.passwordHash) {
    // Takes as long as a real check, so the delay does not tell who has an account.
    await hash(password);
    throw new Refusal('bad_credentials');
  }
  if (!(await verify(user.passwordHash, password))) throw new Refusal('bad_credentials');
  await resetRate(site, 'signInPerAccount', email);

  return site.transact(async (tx) => {
    // The password may have been reset, or the account deleted, during the slow check above.
    const unchanged = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .where('status', '<>', 'deleted')
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw new Refusal('bad_credentials');
    return startSession(tx, site, user.id);
  });
}
