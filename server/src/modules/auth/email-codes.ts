// Sends and verifies the one-time codes that prove control of an email address.
import { randomInt } from 'node:crypto';
import { and, eq, lt, lte } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.ts';
import type { Dependencies } from '../../dependencies.ts';
import { renderEmail } from '../../html/render-email.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { LIMITS } from '../../limits.ts';
import { hashSecret } from './hash-secret.ts';
import type { EmailCredentials } from './schemas.ts';
import { emailCodes } from './tables.ts';

const CODE_LIFETIME_MINUTES = 10;
const RESEND_INTERVAL_SECONDS = 30;
const MAX_ATTEMPT_COUNT = 5;
const HOURLY_REQUEST_LIMIT = { name: 'email_codes_per_hour', maxCount: 8, windowSeconds: 3_600 };
const DAILY_REQUEST_LIMIT = { name: 'email_codes_per_day', maxCount: 20, windowSeconds: 86_400 };
const DAILY_ATTEMPT_LIMIT = { name: 'code_attempts_per_day', maxCount: 40, windowSeconds: 86_400 };

const hashCode = ({ email, code }: EmailCredentials) => hashSecret(`${email}:${code}`);

function renderCodeEmail({ email, code }: EmailCredentials) {
  return renderEmail(email, {
    subject: `${code} is your Lanyard code`,
    heading: 'Your sign-in code',
    highlight: code,
    paragraphs: [
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this email. Never share it with anyone.',
    ],
  });
}

/** Within the resend interval, the code already sent stays valid and nothing is sent. */
export async function requestEmailCode({ database, clock, mailer, logger }: Dependencies, email: string) {
  const now = clock.now();
  const resendThreshold = addMilliseconds(now, -RESEND_INTERVAL_SECONDS * 1000);
  const [previous] = await database.select().from(emailCodes).where(eq(emailCodes.email, email));
  if (previous && previous.createdAt > resendThreshold) {
    return {
      resendAfterSeconds: Math.ceil((previous.createdAt.getTime() - resendThreshold.getTime()) / 1000),
    };
  }
  await consumeRateLimit(database, HOURLY_REQUEST_LIMIT, email);
  await consumeRateLimit(database, DAILY_REQUEST_LIMIT, email);

  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
  const values = { codeHash: hashCode({ email, code }), failedAttemptCount: 0, createdAt: now };
  const [stored] = await database
    .insert(emailCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({
      target: emailCodes.email,
      set: values,
      setWhere: lte(emailCodes.createdAt, resendThreshold),
    })
    .returning();
  // Nothing is stored when a concurrent request has just sent a code.
  if (stored) {
    try {
      await mailer.send(await renderCodeEmail({ email, code }));
    } catch (error) {
      logger.error({ error }, 'Sending a sign-in code failed');
      await database
        .delete(emailCodes)
        .where(and(eq(emailCodes.email, email), eq(emailCodes.codeHash, values.codeHash)));
      throw new ApiError('email_unavailable', 'The SMTP server did not accept the message');
    }
  }
  return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
}

/** Uses up the code, or throws code_incorrect, code_expired or code_attempts_exceeded. */
export async function consumeEmailCode(
  { database, clock }: Dependencies,
  credentials: EmailCredentials,
): Promise<void> {
  await consumeRateLimit(database, DAILY_ATTEMPT_LIMIT, credentials.email);
  const isForEmail = eq(emailCodes.email, credentials.email);
  // The refusal is returned, not thrown, so that the transaction commits the failed attempt.
  const refusal = await database.transaction(async (transaction) => {
    const [stored] = await transaction.select().from(emailCodes).where(isForEmail).for('update');
    if (!stored || addMilliseconds(stored.createdAt, CODE_LIFETIME_MINUTES * MINUTE_MS) <= clock.now()) {
      return new ApiError('code_expired', 'No unexpired code exists for this email');
    }
    if (stored.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      return new ApiError('code_attempts_exceeded', `A code allows ${MAX_ATTEMPT_COUNT} attempts`);
    }
    if (stored.codeHash !== hashCode(credentials)) {
      await transaction
        .update(emailCodes)
        .set({ failedAttemptCount: stored.failedAttemptCount + 1 })
        .where(isForEmail);
      return new ApiError('code_incorrect', 'code does not match the latest code sent to this email');
    }
    await transaction.delete(emailCodes).where(isForEmail);
    return null;
  });
  if (refusal) throw refusal;
}

export const deleteExpiredEmailCodesJob = defineCronJob({
  name: 'delete_expired_email_codes',
  cron: '23 * * * *',
  async run({ database, clock }) {
    await database.delete(emailCodes).where(lt(emailCodes.createdAt, addMilliseconds(clock.now(), -DAY_MS)));
  },
});
