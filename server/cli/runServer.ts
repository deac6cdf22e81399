/** What `serve` and `demo` share: listen, sweep, and finish the requests in flight on a signal. */
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { buildApp } from '../app';
import { AREAS } from '../areas';
import { OperatorError } from '../platform/config';
import type { Site } from '../platform/site';
import { startSweeps } from '../platform/sweeps';
import { acceptOperations } from './control';

const SHUTDOWN_PATIENCE_MS = 15_000;
const IDLE_CHECK_MS = 100;

export async function runServer(site: Site): Promise<void> {
  const { HOST, PORT, PUBLIC_URL } = site.config;
  const api = await buildApp(site, path.join(__dirname, 'web'));
  const stopOperations = await acceptOperations(site);
  await api.listen({ port: PORT, host: HOST }).catch((error: Error) => {
    throw new OperatorError(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}.`);
  });
  if (!PUBLIC_URL && PORT === 0) site.publicUrl = api.listeningOrigin;
  const stopSweeps = startSweeps(
    site,
    AREAS.flatMap((area) => area.sweeps ?? []),
  );

  closeWithGrace({ delay: SHUTDOWN_PATIENCE_MS, logger: false }, async ({ err }) => {
    if (err) site.log.fatal({ err }, 'server crashed');
    // A kept-alive connection that falls idle after the close began would hold it up.
    setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_MS);
    await Promise.all([api.close(), stopSweeps(), stopOperations()]);
    await site.close();
  });
  console.log(`Courtmate is running at ${api.listeningOrigin}`);
}
