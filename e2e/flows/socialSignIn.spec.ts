import type { Page } from '@playwright/test';
import { getButton, getHeading, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

async function answerProvider(page: Page, providerName: string, answer: string) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    tapButton(page, `Continue with ${providerName}`),
  ]);
  await getButton(popup, answer).click({ noWaitAfter: true });
}

test('Google signs in to the account that has its address', async ({ openApp }) => {
  const page = await openApp();
  await answerProvider(page, 'Google', 'Continue as Maya');
  await expect(getHeading(page, 'Almost complete')).toBeVisible();
});

test('a first sign-in with Apple leads to Profile setup, which links to the community rules', async ({
  openApp,
}) => {
  const page = await openApp();
  await answerProvider(page, 'Apple', 'Continue as a new collector');
  await tapButton(page, 'Read the rules');
  await expect(getHeading(page, 'Community rules')).toBeVisible();
});

test('cancelling at the provider returns to Sign-in without an error', async ({ openApp }) => {
  const page = await openApp();
  await answerProvider(page, 'Google', 'Cancel');
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});
