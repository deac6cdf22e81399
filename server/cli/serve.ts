import { Command } from 'commander';
import { readConfig } from '../platform/config';
import { openSite } from '../platform/site';
import { runServer } from './runServer';

export const serveCommand = new Command('serve')
  .description('serve the API, WebSocket and web app on one port, migrating first')
  .action(async () => runServer(await openSite(readConfig(process.env))));
