// Signs in through the app's email screens, reading the code from the dev server's inbox.
import type { Page } from '@playwright/test';
import type { DevServer } from '../../dev/startDevServer';
import { fillField, getHeading, tapButton } from './actions';

export async function readSignInCode(server: DevServer, email: string): Promise<string> {
  const response = await fetch(new URL('/messages', server.inboxUrl));
  const { items } = (await response.json()) as { items: { to: string; code: string | null }[] };
  const code = items.find((message) => message.to === email)?.code;
  if (!code) throw new Error(`The inbox has no sign-in code for ${email}.`);
  return code;
}

/** Starts on Sign-in and ends on the code screen. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await tapButton(page, 'Continue with email');
  await fillField(page, 'Email', email);
  await tapButton(page, 'Send code');
  await getHeading(page, 'Check your email').waitFor();
}

export async function signInByEmail(page: Page, server: DevServer, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await fillField(page, 'Sign-in code', await readSignInCode(server, email));
}
