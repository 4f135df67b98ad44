// Uploading photos and serving public images. A URL's content never changes, so it is cached for good.
import { defineRoute, imageFormSchema } from '../../http/define-route.ts';
import { requireFound } from '../../http/errors.ts';
import { mediaParamsSchema, uploadSchema } from './schemas.ts';
import { storeUpload } from './uploads.ts';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Upload a JPEG, PNG or WebP photo',
    access: 'account',
    rateLimit: { name: 'uploads', maxCount: 300, windowSeconds: 3_600 },
    body: imageFormSchema,
    response: uploadSchema,
    handle: async (dependencies, { user, body }) =>
      storeUpload(dependencies, user.id, new Uint8Array(await body.file.arrayBuffer())),
  }),
  defineRoute({
    method: 'get',
    path: '/media/{directory}/{fileName}',
    operationId: 'getMedia',
    summary: 'Get a public image',
    access: 'guest',
    params: mediaParamsSchema,
    responseMediaType: 'image/*',
    async handle({ mediaStore }, { params, context }) {
      const key = `${params.directory}/${params.fileName}`;
      return context.body(requireFound(await mediaStore.get(key), `Media file ${key}`), 200, {
        'Content-Type': key.endsWith('.webp') ? 'image/webp' : 'image/jpeg',
        'Cache-Control': 'public, max-age=31536000, immutable',
      });
    },
  }),
];
