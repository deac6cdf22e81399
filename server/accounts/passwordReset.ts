import { hash } from '@node-rs/argon2';
import { RESET_LINK_MINUTES } from '@core/accounts/lifetimes';
import type { NewPasswordInput } from '@core/accounts/schemas';
import type { Language } from '@core/language';
import { Refusal } from '@core/refusal';
import { MINUTE } from '@core/time';
import { resetRate, spendRate } from '../platform/rateLimits';
import type { Site } from '../platform/site';
import { sendMail } from './delivery';
import { endAllSessions, hashSecret, newSecret } from './sessions';

const NO_MAIL = {
  en: 'This site sends no mail. Ask its operator for a reset link.',
  ko: '메일을 보낼 수 없는 서버예요. 운영자에게 재설정 링크를 요청해 주세요.',
};
const DEAD_LINK = {
  en: 'This link has expired or was already used. Ask for a new one.',
  ko: '만료되었거나 이미 사용한 링크예요. 새 링크를 받아 주세요.',
};

const SUBJECT = { en: 'Reset your Courtmate password', ko: '코트메이트 비밀번호 재설정' };
const mailText = {
  en: (link: string) =>
    `Open this link to choose a new password:\n\n${link}\n\nIt works once, for ${RESET_LINK_MINUTES} minutes. If you did not ask for it, ignore this mail: your password stays as it is.\n`,
  ko: (link: string) =>
    `아래 링크를 열어 새 비밀번호를 정해 주세요.\n\n${link}\n\n링크는 ${RESET_LINK_MINUTES}분 동안 한 번만 쓸 수 있어요. 요청한 적이 없다면 이 메일은 무시해도 돼요. 비밀번호는 바뀌지 않아요.\n`,
};

/** Treats every address alike, with an account or without. */
export async function admitResetRequest(site: Site, email: string): Promise<void> {
  if (!site.config.SMTP_URL) throw new Refusal('forbidden', NO_MAIL);
  await spendRate(site, 'resetsPerAccount', email);
}

/** Undefined if the address has no account. Earlier links stay good, so a stranger's request cancels nothing. */
export async function newResetLink(site: Site, email: string): Promise<string | undefined> {
  const user = await site.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) return undefined;
  const token = newSecret();
  const expiresAt = new Date(site.now().getTime() + RESET_LINK_MINUTES * MINUTE);
  await site.db
    .insertInto('resetLinks')
    .values({ hash: hashSecret(token), userId: user.id, expiresAt })
    .execute();
  return `${site.publicUrl}/reset-password?token=${token}`;
}

export async function mailResetLink(site: Site, email: string, language: Language): Promise<void> {
  const link = await newResetLink(site, email);
  if (link) await sendMail(site, email, SUBJECT[language], mailText[language](link));
}

/** Ends every sign-in, every other link, and any lock-out after wrong passwords. */
export async function resetPassword(
  site: Site,
  { token, password }: NewPasswordInput,
): Promise<void> {
  const passwordHash = await hash(password);
  const email = await site.transact(async (tx) => {
    const link = await tx
      .deleteFrom('resetLinks')
      .where('hash', '=', hashSecret(token))
      .where('expiresAt', '>', site.now())
      .returning('userId')
      .executeTakeFirst();
    const user =
      link &&
      (await tx
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', link.userId)
        .where('status', '<>', 'deleted')
        .returning(['id', 'email'])
        .executeTakeFirst());
    if (!user?.email) throw new Refusal('bad_credentials', DEAD_LINK);
    await tx.deleteFrom('resetLinks').where('userId', '=', user.id).execute();
    await endAllSessions(tx, user.id);
    return user.email;
  });
  await resetRate(site, 'signInPerAccount', email);
}
