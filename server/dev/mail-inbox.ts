// A local SMTP server and a page that shows what it received. Both listen on loopback only.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderPage } from '../src/html/render-page.ts';
import { listenForHttp } from '../src/http/http-server.ts';

const LOOPBACK = '127.0.0.1';
const MAX_MESSAGE_COUNT = 200;

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, if the message carries one. */
  code: string | null;
  receivedAt: string;
}

function renderMessage({ to, subject, text, code, receivedAt }: InboxMessage) {
  return html`<article class="card">
    <p class="row secondary">
      <span>To ${to}</span><time>${new Date(receivedAt).toLocaleTimeString()}</time>
    </p>
    <strong>${subject}</strong>
    ${
      code
        ? html`<p class="figure" style="letter-spacing: 6px; user-select: all">${code}</p>`
        : html`<p style="white-space: pre-line">${text}</p>`
    }
  </article>`;
}

function createInboxApp(messages: InboxMessage[]) {
  const emptyState = html`<p class="card secondary">
    No mail yet. Ask for a sign-in code in the app and it appears here.
  </p>`;
  return new Hono()
    .get('/messages', (context) => context.json({ items: messages }))
    .get('/', () =>
      renderPage({
        title: 'Development inbox',
        refresh: { seconds: 5 },
        content: html`<h1>Development inbox</h1>
          ${messages.length > 0 ? messages.map(renderMessage) : emptyState}`,
      }),
    );
}

export async function startMailInbox() {
  /** Newest first. */
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        const code = /^\d{6}\b/.exec(subject)?.[0] ?? null;
        messages.unshift({ to, subject, text, code, receivedAt: new Date().toISOString() });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, LOOPBACK), 'listening');
  const httpServer = await listenForHttp(0, LOOPBACK);
  httpServer.serve(createInboxApp(messages));

  return {
    smtpUrl: `smtp://${LOOPBACK}:${(smtpServer.server.address() as AddressInfo).port}`,
    inboxUrl: `http://${LOOPBACK}:${httpServer.port}`,
    async close(this: void) {
      await httpServer.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
