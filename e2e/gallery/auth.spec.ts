import { chooseFile, fillField, getButton, getHeading, getVisibleText, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { requestSignInCode, signInByEmail } from '../support/emailSignIn';
import { test } from '../support/fixtures';
import { failRequests } from '../support/network';
import { createPhotoFile, renderPinPhoto } from '../support/photos';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'auth/sign-in', getHeading(page, 'Lanyard'));
  await tapButton(page, 'Continue with email');
  await captureScreen(page, 'auth/email', getButton(page, 'Send code'));
  await fillField(page, 'Email', 'maya@');
  await tapButton(page, 'Send code');
  await captureScreen(page, 'auth/email-invalid', page.getByRole('alert'));
});

test('code', async ({ openApp }) => {
  const page = await openApp();
  await requestSignInCode(page, `${createUniqueHandle()}@example.com`);
  await fillField(page, 'Sign-in code', '482');
  await captureScreen(page, 'auth/code', getHeading(page, 'Check your email'));
  await fillField(page, 'Sign-in code', '000000');
  await captureScreen(page, 'auth/code-wrong', getVisibleText(page, 'That code isn’t right'));
  await failRequests(page, /^\/auth\/sessions/, { status: 400, code: 'code_expired' });
  await fillField(page, 'Sign-in code', '482913');
  await captureScreen(page, 'auth/code-expired', getVisibleText(page, 'That code has expired'));
});

test('profile setup', async ({ openApp, server }) => {
  const page = await openApp();
  await signInByEmail(page, server, `${createUniqueHandle()}@example.com`);
  await captureScreen(page, 'auth/profile-empty', getHeading(page, 'Make it yours'));
  await fillField(page, 'Display name', 'Maya');
  await captureScreen(
    page,
    'auth/profile-handle-taken',
    page.getByRole('group', { name: 'Available handles' }),
  );
  await fillField(page, 'Handle', 'maya_pins');
  await captureScreen(page, 'auth/profile', getVisibleText(page, 'Available'));
  await tapButton(page, /^Country/);
  await captureScreen(page, 'auth/profile-country', page.getByRole('radio', { name: 'Albania' }));
  await page.getByRole('radio', { name: 'United States' }).click();
  await tapButton(page, 'Add a photo');
  await captureScreen(page, 'auth/profile-photo-menu', getHeading(page, 'Profile photo'));
  await chooseFile(
    page,
    () => tapButton(page, 'Choose from gallery'),
    createPhotoFile(await renderPinPhoto('finch-the-fox')),
  );
  await captureScreen(page, 'auth/profile-crop', getButton(page, 'Use photo'));
  await tapButton(page, 'Use photo');
  await captureScreen(page, 'auth/profile-photo', getButton(page, 'Change photo'));
});

test('expired session', async ({ openApp, api }) => {
  const maya = await api.signIn('maya');
  await maya.send('DELETE', '/auth/sessions/current');
  const page = await openApp({ as: maya });
  await captureScreen(page, 'auth/session-expired', getVisibleText(page, 'You were signed out'));
});

test('sign-in for a guest', async ({ openApp }) => {
  const page = await openApp({ isGuest: true });
  await tapButton(page, 'Sign in');
  await captureScreen(page, 'auth/sign-in-guest', getButton(page, 'Not now'));
});
