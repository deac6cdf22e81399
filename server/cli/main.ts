import { Command } from 'commander';
import { OperatorError } from '../platform/config';
import { backupCommand } from './backup';
import { courtsCommand } from './courts';
import { demoCommand } from './demo';
import { moderatorCommand } from './moderator';
import { resetLinkCommand } from './resetLink';
import { restoreCommand } from './restore';
import { serveCommand } from './serve';

const program = new Command('courtmate').description(
  'The server of Courtmate, the pickup basketball app.',
);
for (const command of [
  demoCommand,
  serveCommand,
  courtsCommand,
  moderatorCommand,
  resetLinkCommand,
  backupCommand,
  restoreCommand,
])
  program.addCommand(command);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
