// Runs a release outside the checkout, as the owner of an empty database who is not a superuser.
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { DEFAULT_DATABASE_URL, dropDatabase, replaceDatabaseName } from '../dev/databases.ts';
import { readEnvironment, type Environment } from '../src/config.ts';
import { openDatabase } from '../src/db/database.ts';
import type { Page } from '../src/http/pagination.ts';
import { createLogger } from '../src/logger.ts';
import type { Pin } from '../src/modules/catalog/schemas.ts';
import { users } from '../src/modules/users/tables.ts';
import { createImage } from '../src/testing/fixtures.ts';
import { createTestClient } from '../src/testing/test-client.ts';

const runFile = promisify(execFile);
const roleName = `lanyard_release_${randomBytes(6).toString('hex')}`;
const superuserUrl = readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
const ownerUrl = Object.assign(new URL(replaceDatabaseName(superuserUrl, roleName)), {
  username: roleName,
  password: randomBytes(12).toString('hex'),
});
const superuser = new pg.Client(replaceDatabaseName(superuserUrl, 'postgres'));
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-release-'));
const releaseDirectory = path.join(temporaryDirectory, 'release');

// Nothing listens on port 1: the checks send no mail and take no payment.
const ENVIRONMENT = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  NODE_ENV: 'production',
  PORT: '0',
  DATABASE_URL: ownerUrl.href,
  MEDIA_DIRECTORY: path.join(temporaryDirectory, 'media'),
  PUBLIC_URL: 'https://lanyard.example',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'hello@lanyard.example',
  STRIPE_API_URL: 'https://127.0.0.1:1',
  STRIPE_SECRET_KEY: 'sk_test_1',
  STRIPE_WEBHOOK_SECRET: 'whsec_1',
  SCAN_THREAD_COUNT: '1',
};

const runInRelease = (file: string, args: string[], overrides: Environment = {}) =>
  runFile(file, args, { cwd: releaseDirectory, env: { ...ENVIRONMENT, ...overrides }, timeout: 90_000 });

const stopFunctions: (() => Promise<unknown>)[] = [];

async function startInstance() {
  const child = spawn('node', ['dist/main.js'], {
    cwd: releaseDirectory,
    env: ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stop(): Promise<unknown> {
    child.kill('SIGTERM');
    return (await exit)[0];
  }
  stopFunctions.push(stop);
  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line) as { port?: number };
    if (!port) continue;
    setImmediate(() => void child.stdout.resume());
    return { ...createTestClient(`http://127.0.0.1:${port}`), stop };
  }
  throw new Error('dist/main.js exited before it listened');
}

let first: Awaited<ReturnType<typeof startInstance>>;
let second: typeof first;

beforeAll(async () => {
  await superuser.connect();
  await superuser.query(`create role ${roleName} login password '${ownerUrl.password}'`);
  await superuser.query(`create database ${roleName} owner ${roleName}`);
  await runFile(path.join(import.meta.dirname, 'create-release.sh'), [releaseDirectory]);
  [first, second] = await Promise.all([startInstance(), startInstance()]);
});

afterAll(async () => {
  await Promise.all(stopFunctions.map((stop) => stop()));
  await dropDatabase(replaceDatabaseName(superuserUrl, roleName));
  await superuser.query(`drop role if exists ${roleName}`);
  await superuser.end();
  await rm(temporaryDirectory, { recursive: true });
});

test.each(['node_modules/tsx', 'node_modules/smtp-server', 'dist/dev', 'dist/testing'])(
  'has no %s',
  (name) => {
    expect(existsSync(path.join(releaseDirectory, name))).toBe(false);
  },
);

test('two instances that start at once on an empty database both become healthy', async () => {
  const getStatuses = () =>
    Promise.all([first, second].map(async ({ get }) => (await get('/health')).status));
  await expect.poll(getStatuses, { timeout: 30_000 }).toEqual([200, 200]);
});

test('has no /dev route', async () => {
  const responses = await Promise.all([
    first.get('/dev/logins'),
    first.post('/dev/sessions', { handle: 'tester' }),
    first.post('/dev/clock', { advanceMinutes: 1 }),
    first.get('/dev/payments/1'),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test.each<[string, string | undefined]>([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'postgres://owner@127.0.0.1:1/lanyard'],
  ['MEDIA_DIRECTORY', undefined],
  ['MEDIA_DIRECTORY', 'package.json'],
  ['PUBLIC_URL', 'http://lanyard.example'],
  ['SMTP_URL', undefined],
  ['STRIPE_API_URL', 'http://127.0.0.1:1'],
  ['STRIPE_SECRET_KEY', 'pk_test_1'],
  ['STRIPE_WEBHOOK_SECRET', undefined],
  ['FCM_SERVICE_ACCOUNT_FILE', 'missing.json'],
])('refuses to start, naming %s, when it is %s', async (name, value) => {
  await expect(runInRelease('node', ['dist/main.js'], { [name]: value })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(name) as string,
  });
});

test('catalog:import adds a pin whose image both instances serve', async () => {
  await createImage(300, 300).png().toFile(path.join(temporaryDirectory, 'castle.png'));
  await writeFile(path.join(temporaryDirectory, 'pins.csv'), 'name,images\nCastle,castle.png\n');
  const { stdout } = await runInRelease('npm', ['run', 'catalog:import', '--', '--file', '../pins.csv']);
  expect(stdout).toContain('1 created');

  const [pin] = (await first.get<Page<Pin>>('/pins?query=castle')).body.items;
  const images = await Promise.all([first, second].map(({ get }) => get(pin?.imageUrls[0] ?? '')));
  expect(images.map(({ status }) => status)).toEqual([200, 200]);
});

test('role:set makes a collector a moderator', async () => {
  const database = openDatabase(ownerUrl.href, 1, createLogger('error'));
  onTestFinished(() => database.$client.end());
  await database
    .insert(users)
    .values({ handle: 'tester', displayName: 'Tester', country: 'US', createdAt: new Date() });
  await runInRelease('npm', ['run', 'role:set', '--', 'tester', 'moderator']);
  const rows = await database.select({ role: users.role }).from(users);
  expect(rows).toEqual([{ role: 'moderator' }]);
});

test('an instance exits cleanly on SIGTERM, and the other keeps serving', async () => {
  expect(await first.stop()).toBe(0);
  expect((await second.get('/health')).status).toBe(200);
});
