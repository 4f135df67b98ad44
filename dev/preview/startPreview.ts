// Starts the browser preview. A wide window shows the app in a frame of a phone's size.
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { COLORS } from '../../constants/theme';
import { getDevApiUrl } from '../devApiUrl';
import type { DevEnvironment } from '../DevApp';
import { createPreviewServices } from './createPreviewServices';
import { PREVIEW_STORAGE_KEYS } from './storageKeys';

const MAX_PHONE_WIDTH = 500;

// A phone draws no focus ring inside a field and no scroll bars, and selects no text during a long press.
const PHONE_STYLES = `
  input:focus, textarea:focus { outline: none; }
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  body { user-select: none; -webkit-font-smoothing: antialiased; }
  button { text-align: left; }
  div:has(> input[role='switch']) > div:nth-child(2) { background: white !important; }
  img { -webkit-user-drag: none; }`;

/** An iframe, so that the app measures the phone's size as its window. */
function showPhoneFrame(): void {
  const frame = Object.assign(document.createElement('iframe'), { src: location.href, title: 'Lanyard' });
  frame.style.cssText = `position: fixed; inset: 0; margin: auto; width: 390px; height: min(844px, 100vh - 48px);
    border: 10px solid ${COLORS.dark.background}; border-radius: 36px; box-sizing: content-box;`;
  document.body.style.background = COLORS.light.border;
  document.body.append(frame);
}

export function startPreview(): DevEnvironment | null {
  // A social sign-in returns to this page in its popup, which only has to hand the result over.
  if (window.opener && maybeCompleteAuthSession().type === 'success') return null;
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    showPhoneFrame();
    return null;
  }
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }));
  return {
    services: createPreviewServices(
      localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ?? getDevApiUrl(location.hostname),
    ),
    showsTestLogins: localStorage.getItem(PREVIEW_STORAGE_KEYS.hidesTestLogins) === null,
  };
}
