// A phone reaches the dev server under another address than `localhost`; 127.0.0.1 stands in for it.
import type { SignInAttempt } from '../../api/generated';
import { getButton } from '../support/actions';
import { ApiClient, createUniqueHandle } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { createListing, createUnpaidOrder } from '../support/market';

let phone: ApiClient;

test.beforeEach(({ server }) => {
  phone = new ApiClient(server.url.replace('localhost', '127.0.0.1'));
});

test('a payment stays on the address under which the phone reached the server', async ({ api }) => {
  const { listing } = await createListing(api, 'Royal Crest');
  const { id, paymentUrl } = await createUnpaidOrder(await phone.signIn(createUniqueHandle()), listing);
  expect(paymentUrl).toContain(phone.serverUrl);
  const response = await fetch(String(paymentUrl), {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'pay' }),
  });
  expect(response.url).toBe(`${phone.serverUrl}/return/orders/${id}`);
});

test('a social sign-in stays on the address under which the phone reached the server', async ({ page }) => {
  const { authorizationUrl } = await phone.post<SignInAttempt>('/auth/social/attempts', {
    provider: 'google',
    returnUrl: 'lanyard://',
  });
  expect(authorizationUrl).toContain(phone.serverUrl);
  await page.goto(authorizationUrl);
  await expect(page.locator('form', { has: getButton(page, 'Continue as Maya') })).toHaveAttribute(
    'action',
    `${phone.serverUrl}/auth/social/callback`,
  );
});
