// `npm run dev`: starts the dev server, then Expo for the browser preview and Expo Go.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { startDevServer } from './startDevServer';

const BUNDLER_PORT = process.env.BUNDLER_PORT ?? '8081';

async function startDevelopment(): Promise<void> {
  if (!existsSync(path.resolve(__dirname, '../server/node_modules'))) {
    throw new Error('The server’s packages are not installed. Run `npm ci --prefix server`.');
  }
  const server = await startDevServer({});
  const logins = (await (await fetch(`${server.url}/dev/logins`)).json()) as {
    items: { displayName: string; description: string }[];
  };
  console.log(`Preview:    http://localhost:${BUNDLER_PORT}\nTest logins, one tap each in the app:`);
  for (const { displayName, description } of logins.items) console.log(`  ${displayName}: ${description}`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--go', '--port', BUNDLER_PORT],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_PUBLIC_API_PORT: new URL(server.url).port },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await server.stop();
  process.exitCode = exitCode ?? 0;
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
