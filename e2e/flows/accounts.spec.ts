import type { Page } from '@playwright/test';
import type { CurrentUser } from '../../api/generated';
import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { chooseFile, fillField, getButton, getHeading, getVisibleText, tapButton } from '../support/actions';
import { ApiClient, createUniqueHandle } from '../support/apiClient';
import { readSignInCode, requestSignInCode, signInByEmail } from '../support/emailSignIn';
import { expect, test } from '../support/fixtures';
import { dropRequests, restoreRequests } from '../support/network';
import { createPhotoFile, renderPinPhoto } from '../support/photos';

const createEmail = () => `${createUniqueHandle()}@example.com`;

async function readProfile(page: Page, serverUrl: string) {
  const token = await page.evaluate((key) => localStorage.getItem(key), PREVIEW_STORAGE_KEYS.token);
  return (await new ApiClient(serverUrl, token).get<CurrentUser>('/me')).profile;
}

test('a first sign-in sets up a profile with a cropped photo and the locale’s country', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ locale: 'en-CA' });
  const handle = createUniqueHandle();
  await signInByEmail(page, server, createEmail());
  await fillField(page, 'Display name', 'Eléonore');
  await fillField(page, 'Handle', handle);
  await tapButton(page, 'Add a photo');
  await chooseFile(
    page,
    () => tapButton(page, 'Choose from gallery'),
    createPhotoFile(await renderPinPhoto('finch-the-fox')),
  );
  await tapButton(page, 'Use photo');
  await getButton(page, 'Change photo').waitFor();
  await tapButton(page, 'Start collecting');

  await expect(getHeading(page, 'Discover')).toBeVisible();
  expect(await readProfile(page, server.url)).toMatchObject({
    handle,
    displayName: 'Eléonore',
    country: 'CA',
    avatarUrl: expect.stringMatching(/^\/media\//),
  });
});

test('a wrong code is explained, and a pasted code with a space then works', async ({ openApp, server }) => {
  const page = await openApp();
  const email = createEmail();
  await requestSignInCode(page, email);
  const code = await readSignInCode(server, email);
  await fillField(page, 'Sign-in code', code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await fillField(page, 'Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getHeading(page, 'Make it yours')).toBeVisible();
});

test('a new code can be requested once the timer ends', async ({ openApp }) => {
  const page = await openApp({ prepare: (newPage) => newPage.clock.install() });
  await requestSignInCode(page, createEmail());
  await expect(getButton(page, 'Send a new code')).toBeHidden();
  await page.clock.fastForward('01:00');
  await expect(getButton(page, 'Send a new code')).toBeVisible();
});

test('an interrupted setup resumes with what was typed', async ({ openApp, server }) => {
  const page = await openApp();
  await signInByEmail(page, server, createEmail());
  await fillField(page, 'Display name', 'Rosa Quill');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Handle' })).toHaveValue('rosa_quill');
});

test('a taken handle offers a free one', async ({ openApp, server }) => {
  const page = await openApp();
  await signInByEmail(page, server, createEmail());
  await fillField(page, 'Handle', 'maya');
  await page.getByRole('group', { name: 'Available handles' }).getByRole('button').first().click();
  await expect(getVisibleText(page, 'Available')).toBeVisible();
});

test('a handle claimed during setup gets a clear message', async ({ openApp, server, api }) => {
  const page = await openApp();
  const handle = createUniqueHandle();
  await signInByEmail(page, server, createEmail());
  await fillField(page, 'Display name', 'Second');
  await fillField(page, 'Handle', handle);
  await getVisibleText(page, 'Available').waitFor();
  await api.signIn(handle);
  await tapButton(page, 'Start collecting');
  await expect(page.getByRole('alert')).toHaveText('Someone already has that handle.');
});

test('a failed save keeps the form, and saving again works', async ({ openApp, server }) => {
  const page = await openApp();
  await signInByEmail(page, server, createEmail());
  await fillField(page, 'Display name', createUniqueHandle());
  await dropRequests(page, /^\/me\/profile/);
  await tapButton(page, 'Start collecting');
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await restoreRequests(page);
  await tapButton(page, 'Start collecting');
  await expect(getHeading(page, 'Discover')).toBeVisible();
});

test('a guest who adds a pin signs in, sets up a profile and returns to that action', async ({
  openApp,
  server,
  api,
}) => {
  const pin = await api.findPin('Finch the Fox');
  const page = await openApp({ isGuest: true, path: `/pins/${pin.id}` });
  await tapButton(page, 'Add to collection');
  await signInByEmail(page, server, createEmail());
  await fillField(page, 'Display name', createUniqueHandle());
  await tapButton(page, 'Start collecting');
  await tapButton(page, 'Add 1 pin');
  await expect(getHeading(page, 'In your collection')).toBeVisible();
});

test('a guest who closes Sign-in drops the action that opened it', async ({ openApp, server, api }) => {
  const pin = await api.findPin('Finch the Fox');
  const page = await openApp({ isGuest: true, path: `/pins/${pin.id}` });
  await tapButton(page, 'Add to wishlist');
  await tapButton(page, 'Browse as a guest');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign in');
  await signInByEmail(page, server, 'kenji@example.com');
  await expect(getHeading(page, 'Discover')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a 401 leads to Sign-in', async ({ openApp, api }) => {
  const collector = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: collector });
  await getHeading(page, 'Discover').waitFor();
  await collector.send('DELETE', '/auth/sessions/current');
  await page.reload();
  await expect(getVisibleText(page, 'You were signed out')).toBeVisible();
});

test('signing out revokes the token', async ({ openApp, api }) => {
  const collector = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: collector, path: '/settings' });
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await expect(getButton(page, 'Continue with email')).toBeVisible();
  await expect(() => expect(collector.get('/me')).rejects.toThrow('answered 401')).toPass();
});

test('signing out offline revokes the token when the network returns', async ({ openApp, api }) => {
  const collector = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: collector, path: '/settings' });
  await tapButton(page, 'Sign out');
  await page.context().setOffline(true);
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await expect(getButton(page, 'Continue with email')).toBeVisible();
  await expect(collector.get('/me')).resolves.toBeDefined();
  await page.context().setOffline(false);
  await expect(() => expect(collector.get('/me')).rejects.toThrow('answered 401')).toPass();
});

test('leaving Edit profile with changes asks first', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/settings' });
  await tapButton(page, /Edit profile$/);
  await fillField(page, 'Bio', 'Castles only.');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue('Castles only.');
});

test('an edited profile is saved', async ({ openApp, server }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/settings' });
  await tapButton(page, /Edit profile$/);
  await fillField(page, 'Bio', 'Castles only.');
  await tapButton(page, 'Save');
  await expect(getHeading(page, 'Settings')).toBeVisible();
  expect(await readProfile(page, server.url)).toMatchObject({ bio: 'Castles only.' });
});

test('a test login signs in with one tap', async ({ openApp }) => {
  const page = await openApp({
    prepare: (newPage) =>
      newPage.addInitScript((key) => localStorage.removeItem(key), PREVIEW_STORAGE_KEYS.hidesTestLogins),
  });
  await tapButton(page, 'Sign in as maya');
  await expect(getHeading(page, 'Almost complete')).toBeVisible();
});

for (const path of ['/spreadsheets', '/suggestions', '/settings']) {
  test(`a guest who opens ${path} by link is led to sign-in`, async ({ openApp }) => {
    const page = await openApp({ path });
    await tapButton(page, /^Sign in/);
    await expect(getButton(page, 'Continue with email')).toBeVisible();
  });
}

test('a guest reaches About through Sign-in', async ({ openApp }) => {
  const page = await openApp({ isGuest: true });
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Settings');
  await tapButton(page, 'About');
  await expect(getHeading(page, 'About')).toBeVisible();
});
