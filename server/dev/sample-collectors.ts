// The fictional collectors behind the one-tap test logins.
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../src/dependencies.ts';
import { findOrCreateUser } from '../src/modules/users/current-user.ts';
import { saveProfile } from '../src/modules/users/save-profile.ts';
import { users } from '../src/modules/users/tables.ts';

export const MODERATOR_HANDLE = 'robin';

export const SAMPLE_COLLECTORS = [
  {
    handle: 'maya',
    displayName: 'Maya Okafor',
    country: 'US',
    bio: 'Castles, night skies and anything that glows. Trading most weekends.',
    description: 'A large collection, boards and purchases',
  },
  {
    handle: 'theo',
    displayName: 'Theo Brandt',
    country: 'US',
    bio: 'Clearing out doubles. Everything ships in a padded box within two days.',
    description: 'A busy seller with orders to ship',
  },
  {
    handle: 'ines',
    displayName: 'Inès Moreau',
    country: 'FR',
    bio: 'Limited editions from Paris. Happy to ship worldwide.',
    description: 'Sells and trades from France',
  },
  {
    handle: 'kenji',
    displayName: 'Kenji Sato',
    country: 'JP',
    bio: 'Completing one set at a time. Always open to a fair swap.',
    description: 'Trades only, from Japan',
  },
  {
    handle: MODERATOR_HANDLE,
    displayName: 'Robin Hale',
    country: 'GB',
    bio: 'Keeping the trading boards friendly.',
    description: 'A moderator with reports and suggestions to review',
  },
];

/** Returns the id of the collector with this handle, whose email is `HANDLE@example.com` if newly created. */
export async function findOrCreateCollector(
  { database, clock }: Dependencies,
  handle: string,
): Promise<string> {
  const [existing] = await database.select({ id: users.id }).from(users).where(eq(users.handle, handle));
  if (existing) return existing.id;
  const sample = SAMPLE_COLLECTORS.find((collector) => collector.handle === handle);
  const { displayName = handle, country = 'US', bio = '' } = sample ?? {};
  const { id } = await findOrCreateUser(database, `${handle}@example.com`, clock.now());
  await saveProfile(database, id, { handle, displayName, country, bio, avatarUrl: null });
  return id;
}
