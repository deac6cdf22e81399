import multipart from '@fastify/multipart';
import * as yup from 'yup';
import { exactText } from '@core/fields';
import type { Upload } from '@core/media/photos';
import type { Area } from '../platform/area';
import { found } from '../platform/http/api';
import type { Api } from '../platform/http/api';
import { createOnce } from '../platform/http/createOnce';
import type { Site } from '../platform/site';
import { receiveFile } from './receive';
import { renderUpload } from './renditions';
import { deletePhotoFiles } from './sweep';
import { finishUpload, readPhoto, storeFiles } from './uploads';

/** A URL's photo never changes. Shared caches are left out, as they would outlive its deletion. */
const PHOTO_CACHING = 'private, max-age=2592000, immutable';

function uploadRoute(api: Api, site: Site): void {
  api.post('/uploads', { config: { rate: 'uploads' } }, async (request, reply): Promise<Upload> => {
    const { id, ...size } = await receiveFile(request, site.config.DATA_DIR, async (bytes) => {
      const renditions = await renderUpload(bytes);
      const { width, height } = renditions;
      return { id: await storeFiles(site.db, site, request.viewer.id, renditions), width, height };
    });
    return createOnce(site, reply, async (tx) => ({ url: await finishUpload(tx, id), ...size }));
  });
}

export const media: Area = {
  async routes(api, site) {
    // In its own scope, so that no other route accepts multipart bodies.
    await api.register(async (scope) => {
      await scope.register(multipart);
      uploadRoute(scope, site);
    });

    api.get(
      '/uploads/:key',
      {
        config: { access: 'open' },
        schema: { params: yup.object({ key: exactText().required() }) },
      },
      async ({ params }, reply) => {
        const photo = found(await readPhoto(site, params.key));
        return reply.type('image/jpeg').header('cache-control', PHOTO_CACHING).send(photo);
      },
    );
  },
  sweeps: [deletePhotoFiles],
};
