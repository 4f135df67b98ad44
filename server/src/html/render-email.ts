// The one layout of every email, as HTML and as plain text. All content is escaped.
import { html } from 'hono/html';
import type { Email } from '../adapters/mailer.ts';

interface EmailContent {
  subject: string;
  heading: string;
  /** Shown large, such as a sign-in code. */
  highlight?: string;
  /** A two-column table, such as the lines of a receipt. */
  rows?: [label: string, value: string][];
  paragraphs: string[];
}

export async function renderEmail(to: string, content: EmailContent): Promise<Email> {
  const { subject, heading, highlight, rows = [], paragraphs } = content;
  const markup = await html`<!doctype html>
    <html lang="en">
      <body
        style="margin:0;padding:24px;background:#FAF7F2;color:#201B16;font:15px/21px -apple-system,Roboto,Arial,sans-serif"
      >
        <div style="max-width:440px;margin:auto;padding:24px;background:#FFFFFF;border-radius:20px">
          <p style="margin:0;color:#B04A0C;font-weight:700">Lanyard</p>
          <h1 style="font-size:20px;line-height:26px">${heading}</h1>
          ${highlight && html`<p style="font-size:34px;line-height:40px;font-weight:700;letter-spacing:6px">${highlight}</p>`}
          <table style="width:100%">
            ${rows.map(
              ([label, value]) =>
                html`<tr>
                  <td>${label}</td>
                  <td align="right">${value}</td>
                </tr>`,
            )}
          </table>
          ${paragraphs.map((paragraph) => html`<p style="color:#6F665B">${paragraph}</p>`)}
        </div>
      </body>
    </html>`;
  const textBlocks = [heading, highlight, rows.map((row) => row.join(': ')).join('\n'), ...paragraphs];
  return { to, subject, html: markup.toString(), text: textBlocks.filter(Boolean).join('\n\n') };
}
