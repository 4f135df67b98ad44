import { getButton, getHeading, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { readSignInCode } from '../support/emailSignIn';
import { expect, test } from '../support/fixtures';

test('deleting the account in the app returns to Sign-in and ends the session', async ({ openApp, api }) => {
  const collector = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: collector, path: '/settings' });
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
  await expect(getButton(page, 'Continue with email')).toBeVisible();
  await expect(collector.get('/me')).rejects.toThrow('answered 401');
});

test('the web page deletes an account by emailed code', async ({ page, api, server }) => {
  const email = `${createUniqueHandle()}@example.com`;
  await api.signIn(email.split('@')[0] ?? '');
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Your account’s email').fill(email);
  await tapButton(page, 'Send me a code');
  await getHeading(page, 'Enter your code').waitFor();
  await page.getByLabel('Code').fill(await readSignInCode(server, email));
  await tapButton(page, 'Delete my account for good');
  await expect(getHeading(page, 'Your account has been deleted')).toBeVisible();
});
