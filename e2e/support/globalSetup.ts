// Builds the preview and seeds the template database, once per run. docs/development.md explains the variables.
import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { startDevServer } from '../../dev/startDevServer';
import { createServerEnvironment, dropDatabase, getMediaDirectory } from './databases';

async function buildPreview(): Promise<void> {
  if (process.env.E2E_SKIP_BUILD) return;
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'],
    {
      cwd: path.resolve(__dirname, '../../dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

async function seedTemplate(templateName: string): Promise<void> {
  const server = await startDevServer(createServerEnvironment(templateName, templateName), { isQuiet: true });
  await server.stop();
}

export default async function setUpRun(): Promise<() => Promise<void>> {
  const keepsTemplate = process.env.E2E_TEMPLATE !== undefined;
  const templateName = (process.env.E2E_TEMPLATE ??= `lanyard_e2e_${process.pid}`);
  await Promise.all([buildPreview(), seedTemplate(templateName)]);

  return async () => {
    if (keepsTemplate) return;
    await dropDatabase(templateName);
    await rm(getMediaDirectory(templateName), { recursive: true, force: true });
  };
}
