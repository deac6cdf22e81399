import helmet from 'helmet';
import type { HelmetOptions } from 'helmet';
import type { Config } from '../platform/config';
import type { Api } from '../platform/http/api';

/** The web app runs only our own scripts, and talks only to this server and the tile source. */
function pageOptions({ MAP_TILE_URL, PUBLIC_URL }: Config): HelmetOptions {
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

/** Pages, scripts and photos are all open routes. JSON is never drawn, and needs only to stay JSON. */
export function addSecurityHeaders(api: Api, config: Config): void {
  const forPages = helmet(pageOptions(config));
  const forJson = helmet.xContentTypeOptions();
  api.addHook('onRequest', (request, reply, done) => {
    const mayBeDrawn = request.is404 || request.routeOptions.config.access === 'open';
    (mayBeDrawn ? forPages : forJson)(request.raw, reply.raw, () => done());
  });
}
