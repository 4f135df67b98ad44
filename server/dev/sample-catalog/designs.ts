// Reads the hand-written designs. A pin inherits every column that it leaves empty from its set.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const pinDesignSchema = z.object({
  name: z.string(),
  set: z.string(),
  set_pin_count: z.string().optional(),
  series: z.string().optional(),
  characters: z.string().optional(),
  external_id: z.string().optional(),
  release_date: z.string(),
  edition_type: z.enum(['open', 'limited', 'limited_release', 'unknown']),
  edition_size: z.coerce.number().optional(),
  origin: z.string().optional(),
  description: z.string(),
  /** `median/low/high/sample count`. */
  value: z.string().optional(),
  icon: z.string(),
  frame: z.enum(['die-cut', 'circle', 'scallop', 'shield', 'arch', 'hexagon', 'ticket', 'square']),
  pattern: z.enum(['rays', 'stars', 'dots']),
  metal: z.enum(['gold', 'silver', 'rose', 'copper']),
  color: z.string().optional(),
  banner: z.string().optional(),
  image: z.enum(['front', 'with-back', 'on-card', 'none']).default('front'),
});

export type PinDesign = z.infer<typeof pinDesignSchema>;

function readRows(fileName: string): Record<string, string>[] {
  const rows = parse<Record<string, string>>(readFileSync(new URL(fileName, import.meta.url)), {
    columns: true,
  });
  return rows.map((row) => Object.fromEntries(Object.entries(row).filter(([, value]) => value !== '')));
}

export function readPinDesigns(): PinDesign[] {
  const sets = new Map(readRows('set-designs.csv').map((row) => [row.set, row]));
  return readRows('pin-designs.csv').map((row) => pinDesignSchema.parse({ ...sets.get(row.set), ...row }));
}

export function createSlug(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\p{Mark}’]/gu, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join('-');
}
