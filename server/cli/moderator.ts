import { Command } from 'commander';
import { operate } from './control';

function change(name: string, description: string, isModerator: boolean): Command {
  return new Command(name)
    .description(description)
    .argument('<email-or-phone>', 'what the account signs in with')
    .action(async (account: string) => {
      await operate('setModerator', { account, isModerator });
      console.log(`${account} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
    });
}

export const moderatorCommand = new Command('moderator')
  .description('choose who reviews reports')
  .addCommand(change('add', 'make an account a moderator', true))
  .addCommand(change('remove', 'make a moderator an ordinary player again', false));
