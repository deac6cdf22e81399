/** Serves the exported web app. Its shared pages carry tags for messengers' link previews. */
import fs from 'node:fs/promises';
import path from 'node:path';
import staticFiles from '@fastify/static';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import { isId } from '@core/fields';
import { Refusal } from '@core/refusal';
import type { Area, LinkPreview } from '../platform/area';
import { languageOf } from '../platform/http/api';
import type { Api } from '../platform/http/api';
import type { Site } from '../platform/site';

function previewTags(
  site: Site,
  pagePath: string,
  { title, description, imageUrl }: LinkPreview,
): string {
  const tags = {
    site_name: 'Courtmate',
    type: 'website',
    url: site.publicUrl + pagePath,
    title,
    description,
    image: site.publicUrl + (imageUrl ?? '/icon.png'),
  };
  return Object.entries(tags)
    .map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`)
    .join('');
}

export async function serveWebApp(
  api: Api,
  site: Site,
  areas: Area[],
  webRoot: string | undefined,
): Promise<void> {
  const page = webRoot && (await fs.readFile(path.join(webRoot, 'index.html'), 'utf8'));
  const sendPage = (reply: FastifyReply, tags = ''): FastifyReply => {
    if (!page) throw new Refusal('not_found');
    // A function, because a replacement string would give `$&` in a title a meaning.
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(page.replace('</head>', () => `${tags}</head>`));
  };

  api.setNotFoundHandler(({ method, headers }, reply) => {
    if (method !== 'GET' || !headers.accept?.includes('text/html')) throw new Refusal('not_found');
    return sendPage(reply);
  });
  if (!webRoot) return;

  await api.register(async (pages) => {
    pages.addHook('onRoute', (route) => {
      route.config = { ...route.config, access: 'open' };
      route.schema = { hide: true };
    });
    pages.get('/', (_request, reply) => sendPage(reply));
    for (const { preview } of areas) {
      if (!preview) continue;
      pages.get<{ Params: { id: string } }>(`/${preview.page}/:id`, async (request, reply) => {
        const { id } = request.params;
        const described = isId(id) ? await preview.describe(site, id, languageOf(request)) : null;
        return sendPage(
          reply,
          described ? previewTags(site, `/${preview.page}/${id}`, described) : '',
        );
      });
    }
    await pages.register(staticFiles, {
      root: webRoot,
      wildcard: false,
      index: false,
      preCompressed: true,
      globIgnore: ['**/*.br', '**/*.gz', 'index.html'],
      maxAge: '1y',
      immutable: true,
    });
  });
}
