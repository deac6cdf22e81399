/** What only the operator can do to an account. */
import { tidyText } from '@core/text';
import { OperatorError } from '../platform/config';
import { publish } from '../platform/events';
import type { Operation } from '../platform/operation';
import { newResetLink } from './passwordReset';
import { mobileNumberIn } from './phoneNumber';

const asStoredEmail = (typed: string): string => tidyText(typed).toLowerCase();

/** `account` is an email address or a phone number. */
export const setModerator: Operation<{ account: string; isModerator: boolean }, void> = (
  site,
  { account, isModerator },
) =>
  site.transact(async (tx) => {
    const phone = mobileNumberIn(account.trim());
    const user = await tx
      .updateTable('users')
      .set({ isModerator })
      .where(phone ? 'phone' : 'email', '=', phone ?? asStoredEmail(account))
      .returning('id')
      .executeTakeFirst();
    if (!user)
      throw new OperatorError(
        `No account has the email address or phone number ${account}. They must sign up first.`,
      );
    await publish(tx, { type: 'account', userIds: [user.id] });
  });

export const makeResetLink: Operation<{ email: string }, string> = async (site, { email }) => {
  const link = await newResetLink(site, asStoredEmail(email));
  if (!link) throw new OperatorError(`No account has the email address ${email}.`);
  return link;
};
