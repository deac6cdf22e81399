import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Config } from '../platform/config';

/** The web app runs only our own scripts, and talks only to this server and the tile source. */
export function securityHeaders({ MAP_TILE_URL, PUBLIC_URL }: Config): FastifyHelmetOptions {
  const tileHost = MAP_TILE_URL?.match(/^https?:\/\/[^/]+/)?.[0].replace('{s}', '*');
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A picked photo is read back from a blob or data URL before it is uploaded.
        imgSrc: ["'self'", 'data:', 'blob:', ...(tileHost ? [tileHost] : [])],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Messengers show our photos in link previews.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Tile servers ask which site is calling; the page's path stays private.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  };
}
