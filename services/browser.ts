// Opens the processor's pages in the system's in-app browser.
import { openAuthSessionAsync } from 'expo-web-browser';
import type { Browser } from './types';

/** The server's return pages forward to this scheme, which closes the browser. */
const RETURN_URL = 'lanyard://';

export const browser: Browser = {
  async openPage(url) {
    // Without an ephemeral session, iOS first asks whether the app may "sign in" to the site.
    await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
  },
};
