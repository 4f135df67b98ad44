// The one layout of every server-rendered page, in the app's light and dark colours.
// Build `content` with hono's `html` tag, which escapes every interpolated value.
import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

interface PageContent {
  title: string;
  content: Markup;
  /** What a messaging app shows for the link. `imageUrl` is absolute. */
  preview?: { description: string; imageUrl: string | null };
  /** Reloads the page after `seconds`, or goes to `url`. */
  refresh?: { seconds: number; url?: string };
  status?: number;
}

const STYLES = `
:root { color-scheme: light dark; --background: #FAF7F2; --surface: #FFF; --muted: #F2ECE1; --border: #E7E0D4;
  --text: #201B16; --secondary: #6F665B; --link: #B04A0C; --danger: #B3261E; --danger-surface: #FFE5E5; }
@media (prefers-color-scheme: dark) { :root { --background: #15120F; --surface: #211D19; --muted: #2A251F;
  --border: #383129; --text: #F6F0E7; --secondary: #ABA093; --link: #FFB067; --danger: #FF9C94; --danger-surface: #451A17; } }
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 15px/21px Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
main, .card, form { display: flex; flex-direction: column; gap: 12px; }
main { max-width: 460px; margin: auto; padding: 24px 16px; gap: 16px; }
h1 { font-size: 26px; line-height: 32px; letter-spacing: -0.4px; }
a, .brand { color: var(--link); font-weight: 700; }
.card { padding: 16px; background: var(--surface); border: 1px solid var(--border); border-radius: 20px; }
.row { display: flex; justify-content: space-between; align-items: center; gap: 16px; }
.row > :last-child { flex-shrink: 0; }
.hero { width: 100%; aspect-ratio: 1; object-fit: contain; background: var(--muted); border-radius: 20px; }
.figure { font-size: 34px; line-height: 40px; font-weight: 700; font-variant-numeric: tabular-nums; }
.secondary { color: var(--secondary); }
.error { padding: 12px 16px; border-radius: 14px; color: var(--danger); background: var(--danger-surface); }
input { min-height: 52px; padding: 0 16px; font: inherit; font-size: 16px; color: inherit; background: var(--surface);
  border: 1px solid var(--border); border-radius: 14px; }
.button { display: grid; place-items: center; min-height: 52px; padding: 0 24px; border: 0; border-radius: 26px; font: inherit;
  font-weight: 600; text-decoration: none; cursor: pointer; color: var(--background); background: var(--text); }
.button:active { opacity: 0.8; }
.button.outline { color: var(--text); background: var(--surface); border: 1px solid var(--border); }`;

const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-store',
};

export async function renderPage({
  title,
  content,
  preview,
  refresh,
  status,
}: PageContent): Promise<Response> {
  const refreshValue = refresh && (refresh.url ? `${refresh.seconds};url=${refresh.url}` : refresh.seconds);
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Lanyard</title>
        <meta property="og:site_name" content="Lanyard" />
        <meta property="og:title" content="${title}" />
        ${preview && html`<meta property="og:description" content="${preview.description}" />`}
        ${preview?.imageUrl && html`<meta property="og:image" content="${preview.imageUrl}" />`}
        ${refresh && html`<meta http-equiv="refresh" content="${refreshValue}" />`}
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <main>
          <p class="brand">Lanyard</p>
          ${content}
        </main>
      </body>
    </html>`;
  return new Response(page.toString(), { status, headers: HEADERS });
}
