// Request and response schemas of scans.
import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { pinSchema } from '../catalog/schemas.ts';

export const scanMatchSchema = z
  .object({ pinId: idSchema, score: z.number(), pin: pinSchema })
  .openapi('ScanMatch');

export const scanSchema = z
  .object({
    id: idSchema,
    imageUrl: z.string().nullable().openapi({ description: "Needs the owner's token. Null once deleted." }),
    createdAt: timestampSchema,
    matches: z.array(scanMatchSchema),
  })
  .openapi('Scan');

export const scanPageSchema = createPageSchema('ScanPage', scanSchema);
export const scanParamsSchema = z.object({ scanId: idSchema });

export type Scan = z.infer<typeof scanSchema>;
