// Request and response schemas of media.
import { z } from '@hono/zod-openapi';
import { PUBLIC_MEDIA_DIRECTORIES } from './media-urls.ts';

export const uploadSchema = z.object({ url: z.string(), thumbnailUrl: z.string() }).openapi('Upload');

export const mediaParamsSchema = z.object({
  directory: z.enum(PUBLIC_MEDIA_DIRECTORIES),
  fileName: z.string().regex(/^[a-z0-9-]{1,100}\.(jpg|webp)$/),
});

export type Upload = z.infer<typeof uploadSchema>;
