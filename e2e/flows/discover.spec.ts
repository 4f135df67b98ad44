import { getButton, getHeading, getVisibleText, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/market';
import { failRequests, restoreRequests } from '../support/network';

test('search finds a pin despite a typo and the word order', async ({ openApp }) => {
  const page = await openApp({ isGuest: true, path: '/search' });
  await page.getByRole('searchbox').fill('waltz carosel');
  await expect(getButton(page, /^Carousel Waltz/)).toBeVisible();
});

test('search finds a pin by its catalog number', async ({ openApp }) => {
  const page = await openApp({ isGuest: true, path: '/search' });
  await page.getByRole('searchbox').fill('10482');
  await expect(getButton(page, /^Midnight Castle 2027/)).toBeVisible();
});

test('a search that led to a set is offered again after a restart', async ({ openApp }) => {
  const page = await openApp({ isGuest: true, path: '/search' });
  await page.getByRole('searchbox').fill('park treats');
  await tapButton(page, /^Park Treats, Set/);
  await page.goto('/search');
  await expect(getButton(page, 'park treats')).toBeVisible();
});

test('filters combine', async ({ openApp }) => {
  const page = await openApp({ isGuest: true });
  await tapButton(page, 'Set');
  await page.getByRole('searchbox').fill('castle nights');
  await page.getByRole('radio', { name: /^Castle Nights/ }).click();
  await expect(getButton(page, /^Royal Crest/)).toBeVisible();
  await tapButton(page, 'Year');
  await page.getByRole('radio', { name: '2027' }).click();
  await expect(getButton(page, /^Royal Crest/)).toBeHidden();
  await expect(getButton(page, /^Midnight Castle 2027/)).toBeVisible();
});

test('the catalog loads more pins on scroll', async ({ openApp }) => {
  const page = await openApp({ isGuest: true });
  await getHeading(page, 'All pins').waitFor();
  await page.mouse.move(200, 500);
  const [response] = await Promise.all([
    page.waitForResponse(/\/pins\?.*cursor=/),
    page.mouse.wheel(0, 3000),
  ]);
  expect(response.status()).toBe(200);
});

test('one tap marks a pin of a set as owned', async ({ openApp, api }) => {
  const { set } = await api.findPin('Sprinkle Donut');
  const page = await openApp({ as: createUniqueHandle(), path: `/sets/${set?.id}` });
  await tapButton(page, 'Mark Sprinkle Donut as owned');
  await expect(getVisibleText(page, '1 of 10 owned')).toBeVisible();
});

test('a failed catalog request recovers with Try again', async ({ openApp }) => {
  const page = await openApp({ isGuest: true, prepare: (newPage) => failRequests(newPage, /^\/pins/) });
  await getHeading(page, 'That didn’t load').waitFor();
  await restoreRequests(page);
  await tapButton(page, 'Try again');
  await expect(getHeading(page, 'New releases')).toBeVisible();
});

test('pin detail shows the price of the cheapest listing', async ({ openApp, api }) => {
  await createListing(api, 'Town Square Clock', { priceCents: 350 });
  await createListing(api, 'Town Square Clock', { priceCents: 900 });
  const { id } = await api.findPin('Town Square Clock');
  const page = await openApp({ path: `/pins/${id}` });
  await expect(getButton(page, 'See listings, From $3.50')).toBeVisible();
});
