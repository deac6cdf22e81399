import { sql } from 'kysely';
import type { SiteInfo } from '@core/siteInfo';
import type { Api } from '../platform/http/api';
import type { Site } from '../platform/site';

export function siteRoutes(api: Api, site: Site): void {
  const open = { config: { access: 'open' } } as const;
  const { config } = site;

  api.get('/health', open, async () => {
    await sql`select 1`.execute(site.db);
    return { status: 'ok' };
  });

  api.get('/site', open, (): SiteInfo => ({
    publicUrl: site.publicUrl,
    demo: config.demo,
    phoneSignIn: config.demo || Boolean(config.SMS_WEBHOOK_URL),
    passwordResetByMail: Boolean(config.SMTP_URL),
    mapTileUrl: config.MAP_TILE_URL ?? null,
    contactEmail: config.CONTACT_EMAIL ?? null,
  }));
}
