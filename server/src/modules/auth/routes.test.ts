import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../clock.ts';
import { createCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Session } from './schemas.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });

const createEmail = () => `${randomUUID()}@example.com`;
const requestCode = (email: string) => server.guest.post('/auth/email-codes', { email });
const submitCode = (email: string, code: string) =>
  server.guest.post<Session>('/auth/sessions', { email, code });

async function receiveCode(email = createEmail()) {
  await requestCode(email);
  const code = server.sentEmails.at(-1)?.subject.slice(0, 6) ?? '';
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('a first sign-in creates an account without a profile', async () => {
  const { email, code } = await receiveCode();
  expect((await submitCode(email, code)).body.user).toMatchObject({ email, profile: null });
});

test('an address in another case reaches the same account', async () => {
  const collector = await createCollector(server);
  const { email, code } = await receiveCode(` ${collector.email?.toUpperCase()} `);
  expect((await submitCode(email, code)).body.user.id).toBe(collector.id);
});

test('a code works once, even when submitted twice at the same time', async () => {
  const { email, code } = await receiveCode();
  const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);
  expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  server.clock.advance(10 * MINUTE_MS);
  expect((await submitCode(email, code)).error?.code).toBe('code_expired');
});

test('five wrong attempts disable the right code', async () => {
  const { email, code, wrongCode } = await receiveCode();
  const responses = await Promise.all(Array.from({ length: 5 }, () => submitCode(email, wrongCode)));
  expect(responses.map((response) => response.error?.code)).toEqual(Array(5).fill('code_incorrect'));
  expect((await submitCode(email, code)).error?.code).toBe('code_attempts_exceeded');
});

test('a request within the resend interval sends nothing and returns the remaining time', async () => {
  const { email } = await receiveCode();
  server.clock.advance(10_000);
  expect((await requestCode(email)).body).toEqual({ resendAfterSeconds: 20 });
  expect(server.sentEmails.filter(({ to }) => to === email)).toHaveLength(1);
});

test('requests for one address are rate limited', async () => {
  const email = createEmail();
  for (let requestCount = 0; requestCount < 8; requestCount++) {
    await requestCode(email);
    server.clock.advance(MINUTE_MS);
  }
  expect((await requestCode(email)).error?.code).toBe('rate_limited');
});

test('an SMTP failure is reported and can be retried at once', async () => {
  const email = createEmail();
  vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  expect((await requestCode(email)).error?.code).toBe('email_unavailable');
  const { code } = await receiveCode(email);
  expect((await submitCode(email, code)).status).toBe(200);
});

test('signing out revokes the token', async () => {
  const collector = await createCollector(server);
  await collector.delete('/auth/sessions/current');
  expect((await collector.get('/me')).error?.code).toBe('unauthorized');
});

test.each([
  ['malformed JSON', 'application/json', '{', 'validation_failed'],
  ['another content type', 'text/plain', '{}', 'unsupported_media_type'],
  ['a body over the limit', 'application/json', ' '.repeat(1_048_577), 'payload_too_large'],
])('%s is refused in the error shape', async (_, contentType, body, code) => {
  const response = await fetch(`${server.url}/auth/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body,
  });
  expect(await response.json()).toMatchObject({ error: { code } });
});
