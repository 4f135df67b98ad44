// Pages that lead into the app: a shared link's preview, and the way back from an outside page.
import { html } from 'hono/html';
import { type Markup, renderPage } from './render-page.ts';

export const APP_SCHEME = 'lanyard://';

interface SharePage {
  title: string;
  description: string;
  /** A media path. */
  imageUrl: string | null;
  /** The deep link without its scheme, such as `listings/ID`. */
  appPath: string;
  details?: Markup;
}

export function renderSharePage(
  publicUrl: string,
  { title, description, imageUrl, appPath, details }: SharePage,
) {
  return renderPage({
    title,
    preview: { description, imageUrl: imageUrl && publicUrl + imageUrl },
    content: html`${imageUrl && html`<img class="hero" src="${imageUrl}" alt="${title}" />`}
      <div>
        <h1>${title}</h1>
        <p class="secondary">${description}</p>
      </div>
      ${details}
      <a class="button" href="${APP_SCHEME + appPath}">Open in Lanyard</a>`,
  });
}

export function renderUnavailablePage(title: string) {
  return renderPage({
    title,
    status: 404,
    content: html`<h1>${title}</h1>
      <p class="secondary">There are plenty more pins in the app.</p>
      <a class="button" href="${APP_SCHEME}">Open Lanyard</a>`,
  });
}

/** Outside services return only to HTTPS addresses, so this page forwards to the app's scheme. */
export function renderReturnPage(appPath: string, message: string) {
  return renderPage({
    title: 'Back to the app',
    refresh: { seconds: 0, url: APP_SCHEME + appPath },
    content: html`<h1>Back to the app</h1>
      <p class="secondary">${message} You can close this page.</p>
      <a class="button" href="${APP_SCHEME + appPath}">Return to Lanyard</a>`,
  });
}
