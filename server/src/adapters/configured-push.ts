// The push services' settings, and the senders that those settings turn on.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { type Environment, parseConfig } from '../config.ts';
import { StartupError } from '../startup-error.ts';
import { createApnsSender } from './apns-sender.ts';
import { createFcmSender, serviceAccountSchema } from './fcm-sender.ts';
import type { PushSender, PushSenders } from './push-sender.ts';

const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const apnsConfigSchema = z.object({
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
  APNS_BUNDLE_ID: z.string(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  APPLE_TEAM_ID: z.string(),
});

function createConfiguredApnsSender(environment: Environment): PushSender {
  const config = parseConfig(apnsConfigSchema, environment);
  return createApnsSender({
    origin: APNS_ORIGINS[config.APNS_ENVIRONMENT],
    teamId: config.APPLE_TEAM_ID,
    keyId: config.APNS_KEY_ID,
    privateKey: config.APNS_PRIVATE_KEY,
    bundleId: config.APNS_BUNDLE_ID,
  });
}

function createConfiguredFcmSender(filePath: string): PushSender {
  try {
    return createFcmSender(serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))));
  } catch {
    throw new StartupError(
      `FCM_SERVICE_ACCOUNT_FILE ${filePath} is not a readable service account key file.`,
    );
  }
}

export function createConfiguredPushSenders(environment: Environment): PushSenders {
  const { APNS_KEY_ID, FCM_SERVICE_ACCOUNT_FILE } = environment;
  return {
    ios: APNS_KEY_ID ? createConfiguredApnsSender(environment) : undefined,
    android: FCM_SERVICE_ACCOUNT_FILE ? createConfiguredFcmSender(FCM_SERVICE_ACCOUNT_FILE) : undefined,
  };
}
