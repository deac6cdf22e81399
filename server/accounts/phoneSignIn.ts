import { randomInt, randomUUID } from 'node:crypto';
import { PHONE_CODE_MINUTES } from '@core/accounts/lifetimes';
import { TERMS_NEEDED } from '@core/accounts/schemas';
import type { PhoneCodeInput } from '@core/accounts/schemas';
import type { Tokens } from '@core/accounts/types';
import type { Language } from '@core/language';
import { Refusal } from '@core/refusal';
import { MINUTE } from '@core/time';
import type { Tx } from '../platform/database/types';
import { spendRate } from '../platform/rateLimits';
import type { Site } from '../platform/site';
import { sendText } from './delivery';
import { mobileNumberIn } from './phoneNumber';
import { hashSecret, startSession } from './sessions';

const MAX_WRONG_TRIES = 5;

const SWITCHED_OFF = {
  en: 'Phone sign-in is off here. Use an email address.',
  ko: '휴대폰 로그인을 쓸 수 없어요. 이메일로 로그인해 주세요.',
};
const NOT_A_MOBILE = {
  en: 'Enter a mobile number, like 010-1234-5678.',
  ko: '010-1234-5678 같은 휴대폰 번호를 입력해 주세요.',
};
const NOT_SENT = {
  en: 'The text could not be sent. Try again in a moment.',
  ko: '문자를 보내지 못했어요. 잠시 뒤에 다시 시도해 주세요.',
};
const WRONG_CODE = {
  en: 'That code is wrong or has expired. Check it, or ask for a new one.',
  ko: '인증번호가 틀렸거나 만료됐어요. 다시 확인하거나 새로 받아 주세요.',
};
const codeText = {
  en: (code: string) =>
    `${code} is your Courtmate code. It works for ${PHONE_CODE_MINUTES} minutes. Do not share it.`,
  ko: (code: string) =>
    `[코트메이트] 인증번호 ${code} (${PHONE_CODE_MINUTES}분간 유효) 다른 사람에게 알려 주지 마세요.`,
};

function admitNumber({ config }: Site, typed: string): string {
  if (!config.demo && !config.SMS_WEBHOOK_URL) throw new Refusal('forbidden', SWITCHED_OFF);
  const phone = mobileNumberIn(typed);
  if (!phone) throw Refusal.ofFields({ phone: NOT_A_MOBILE });
  return phone;
}

/** The demo sends nothing. A code replaces the last one only once it has gone out. */
export async function requestCode(site: Site, typed: string, language: Language): Promise<string> {
  const phone = admitNumber(site, typed);
  await spendRate(site, 'codesPerNumber', phone);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  if (!site.config.demo) {
    await sendText(site, phone, codeText[language](code)).catch((error: unknown) => {
      site.log.error({ err: error }, 'text message failed');
      throw new Refusal('unavailable', NOT_SENT);
    });
  }
  const fresh = {
    codeHash: hashSecret(phone + code),
    wrongTries: 0,
    expiresAt: new Date(site.now().getTime() + PHONE_CODE_MINUTES * MINUTE),
  };
  await site.db
    .insertInto('phoneCodes')
    .values({ phoneHash: hashSecret(phone), ...fresh })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up if it is right, and counts the try if it is not. */
async function redeemCode(tx: Tx, now: Date, phone: string, code: string): Promise<boolean> {
  const phoneHash = hashSecret(phone);
  const held = await tx
    .selectFrom('phoneCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .forUpdate()
    .executeTakeFirst();
  if (!held || held.expiresAt <= now || held.wrongTries >= MAX_WRONG_TRIES) return false;
  const right = held.codeHash === hashSecret(phone + code);
  if (right) await tx.deleteFrom('phoneCodes').where('phoneHash', '=', phoneHash).execute();
  else
    await tx
      .updateTable('phoneCodes')
      .set({ wrongTries: held.wrongTries + 1 })
      .where('phoneHash', '=', phoneHash)
      .execute();
  return right;
}

export async function signInWithCode(
  site: Site,
  { phone: typed, code, acceptTerms }: PhoneCodeInput,
): Promise<Tokens> {
  const phone = admitNumber(site, typed);
  // A wrong code is refused only after the commit, so that the try stays counted.
  const tokens = await site.transact(async (tx) => {
    if (!(await redeemCode(tx, site.now(), phone, code))) return null;
    const known = await tx
      .selectFrom('users')
      .select('id')
      .where('phone', '=', phone)
      .forShare()
      .executeTakeFirst();
    if (known) return startSession(tx, site, known.id);
    // Only the number's holder learns that it is new, and the rollback leaves their code usable.
    if (!acceptTerms) throw Refusal.ofFields({ acceptTerms: TERMS_NEEDED });
    const id = randomUUID();
    await tx.insertInto('users').values({ id, phone, createdAt: site.now() }).execute();
    return startSession(tx, site, id);
  });
  if (!tokens) throw new Refusal('bad_credentials', WRONG_CODE);
  return tokens;
}
