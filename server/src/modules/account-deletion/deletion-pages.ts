// The web pages that delete an account by emailed code, for someone who no longer has the app.
import { eq } from 'drizzle-orm';
import { html } from 'hono/html';
import type { Dependencies } from '../../dependencies.ts';
import { renderPage } from '../../html/render-page.ts';
import { ApiError, type ErrorCode } from '../../http/errors.ts';
import { consumeEmailCode, requestEmailCode } from '../auth/email-codes.ts';
import { emailCredentialsSchema, emailSchema } from '../auth/schemas.ts';
import { users } from '../users/tables.ts';
import { deleteAccount } from './delete-account.ts';

export const DELETION_PATH = '/delete-account';

const TITLE = 'Delete your Lanyard account';
const WRONG_CODE_MESSAGE = 'That code isn’t right. Check it and try again.';
const NEW_CODE_MESSAGE = 'That code no longer works. Ask for a new one.';
const MESSAGES: Partial<Record<ErrorCode, string>> = {
  code_incorrect: WRONG_CODE_MESSAGE,
  code_expired: NEW_CODE_MESSAGE,
  code_attempts_exceeded: NEW_CODE_MESSAGE,
  rate_limited: 'Too many tries. Please come back later.',
  email_unavailable: 'We couldn’t send the email. Please try again in a moment.',
};

function explainRefusal(error: unknown): string {
  const message = error instanceof ApiError ? MESSAGES[error.code] : undefined;
  if (!message) throw error;
  return message;
}

export function renderEmailPage(problem?: string) {
  const content = html`<h1>${TITLE}</h1>
    <div class="card">
      <p>
        <b>What goes:</b> your profile, collection, boards, wishlist, listings, follows, scans and photos, and
        your name and words in comments and messages.
      </p>
      <p>
        <b>Open orders:</b> unpaid ones are cancelled, unshipped ones are refunded, and shipped ones run to
        completion.
      </p>
      <p><b>Open trades:</b> they are cancelled, or go to a moderator once pins are sent.</p>
      <p>
        <b>What stays:</b> orders, for 7 years; past trades and ratings, without your name; and pins and
        photos that you added to the catalog.
      </p>
    </div>
    ${problem && html`<p class="error" role="alert">${problem}</p>`}
    <form method="post" action="${DELETION_PATH}/code">
      <label for="email">Your account’s email</label>
      <input id="email" name="email" type="email" autocomplete="email" required />
      <button class="button">Send me a code</button>
    </form>`;
  return renderPage({ title: TITLE, content, status: problem ? 400 : 200 });
}

function renderCodePage(email: string, problem?: string) {
  const content = html`<h1>Enter your code</h1>
    <p class="secondary">We sent it to ${email}. Deletion takes effect at once and can’t be undone.</p>
    ${problem && html`<p class="error" role="alert">${problem}</p>`}
    <form method="post" action="${DELETION_PATH}">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      <button class="button">Delete my account for good</button>
    </form>
    <a href="${DELETION_PATH}">Start again</a>`;
  return renderPage({ title: TITLE, content, status: problem ? 400 : 200 });
}

/** The page is the same whether or not an account has this address. */
export async function sendDeletionCode(dependencies: Dependencies, form: URLSearchParams): Promise<Response> {
  const email = emailSchema.safeParse(form.get('email')).data;
  if (!email) return renderEmailPage('Enter an email address, like name@example.com.');
  const problem = await requestEmailCode(dependencies, email).then(() => undefined, explainRefusal);
  return problem ? renderEmailPage(problem) : renderCodePage(email);
}

export async function confirmDeletion(dependencies: Dependencies, form: URLSearchParams): Promise<Response> {
  const credentials = emailCredentialsSchema.safeParse(Object.fromEntries(form)).data;
  if (!credentials) return renderCodePage(form.get('email') ?? '', WRONG_CODE_MESSAGE);
  const problem = await consumeEmailCode(dependencies, credentials).then(() => undefined, explainRefusal);
  if (problem) return renderCodePage(credentials.email, problem);

  const [user] = await dependencies.database.select().from(users).where(eq(users.email, credentials.email));
  if (user) await deleteAccount(dependencies, user.id);
  const title = user ? 'Your account has been deleted' : 'No account has that email';
  const text = user
    ? 'Thank you for collecting with us.'
    : 'If you signed in with Google or Apple, delete your account in the app, under Settings.';
  return renderPage({
    title,
    content: html`<h1>${title}</h1>
      <p class="secondary">${text}</p>`,
  });
}
