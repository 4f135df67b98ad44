// Adds the rows of data/locations.csv that the database has not seen. Existing rows keep their edits.
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { Dependencies } from '../../dependencies.ts';
import { locationInputSchema } from './schemas.ts';
import { tradingLocations } from './tables.ts';

const LOCATIONS_FILE = new URL('../../../data/locations.csv', import.meta.url);

export async function loadCuratedLocations({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  const rows = parse<Record<string, string>>(await readFile(LOCATIONS_FILE), { columns: true });
  const locations = rows.map(({ name, type, lat, lng, pins_note: pinsNote }) => ({
    ...locationInputSchema.parse({ name, type, lat: Number(lat), lng: Number(lng), hoursNote: '', pinsNote }),
    status: 'approved' as const,
    curatedName: name,
    createdAt: clock.now(),
  }));
  await database.insert(tradingLocations).values(locations).onConflictDoNothing();
}
