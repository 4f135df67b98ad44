// Makes the sample moderator one, and gives each of their queues something to review.
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../src/dependencies.ts';
import { listings } from '../src/modules/listings/tables.ts';
import { suggestLocation } from '../src/modules/locations/locations.ts';
import { storeUpload } from '../src/modules/media/uploads.ts';
import { createReport } from '../src/modules/moderation/create-report.ts';
import { createSuggestion } from '../src/modules/pin-suggestions/suggestions.ts';
import { pinSuggestions } from '../src/modules/pin-suggestions/tables.ts';
import { setRole } from '../src/modules/users/account-status.ts';
import { renderSamplePhoto } from './sample-catalog/sample-photo.ts';
import { findOrCreateCollector, MODERATOR_HANDLE } from './sample-collectors.ts';

export async function loadSampleModeration(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  await setRole(database, MODERATOR_HANDLE, 'moderator');
  if (await database.$count(pinSuggestions)) return;
  const kenjiId = await findOrCreateCollector(dependencies, 'kenji');

  const photo = await storeUpload(
    dependencies,
    kenjiId,
    await renderSamplePhoto('Harbor Regatta', { rotationDegrees: 8 }),
  );
  await createSuggestion(dependencies, kenjiId, {
    photoUrl: photo.url,
    details: {
      name: 'Blue sailboat',
      setName: null,
      seriesName: null,
      characterNames: [],
      releaseDate: '2024',
      editionType: 'open',
      editionSize: null,
      origin: 'Harbor gift shop',
    },
  });
  await suggestLocation(dependencies, kenjiId, {
    name: 'Lakeside swap meet',
    type: 'event',
    lat: 28.3742,
    lng: -81.5211,
    hoursNote: 'First Sunday of the month, 10 am to 2 pm',
    pinsNote: 'Mostly limited editions',
  });
  const sellerId = await findOrCreateCollector(dependencies, 'ines');
  for (const { id } of await database
    .select()
    .from(listings)
    .where(eq(listings.sellerId, sellerId))
    .limit(1)) {
    await createReport(dependencies, kenjiId, {
      targetType: 'listing',
      targetId: id,
      reason: 'Not as described: the back stamp looks blurry',
    });
  }
}
