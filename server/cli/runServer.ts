/** What `serve` and `demo` share: listen, sweep, and finish the requests in flight on a signal. */
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { buildApp } from '../app';
import { AREAS } from '../areas';
import type { Site } from '../platform/site';
import { startSweeps } from '../platform/sweeps';

const SHUTDOWN_PATIENCE_MS = 10_000;

export async function runServer(site: Site): Promise<void> {
  const api = await buildApp(site, path.join(__dirname, 'web'));
  await api.listen({ port: site.config.PORT, host: site.config.HOST });
  const stopSweeps = startSweeps(
    site,
    AREAS.flatMap((area) => area.sweeps ?? []),
  );

  closeWithGrace({ delay: SHUTDOWN_PATIENCE_MS }, async ({ err }) => {
    if (err) site.log.fatal({ err }, 'server crashed');
    await api.close();
    await stopSweeps();
    await site.close();
  });
  console.log(`Courtmate is running at ${site.config.PUBLIC_URL ?? api.listeningOrigin}`);
}
