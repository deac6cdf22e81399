import { Command } from 'commander';
import { RESET_LINK_MINUTES } from '@core/accounts/lifetimes';
import { operate } from './control';

export const resetLinkCommand = new Command('reset-link')
  .description(`print a link that sets a new password, once, within ${RESET_LINK_MINUTES} minutes`)
  .argument('<email>', "the account's email address")
  .action(async (email: string) => console.log(await operate('makeResetLink', { email })));
