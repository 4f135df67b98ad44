// Starts the dev server as a child process and waits until it is ready.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface DevServer {
  url: string;
  inboxUrl: string;
  stop: () => Promise<void>;
}

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

export function startDevServer(
  environment: Record<string, string>,
  { isQuiet = false } = {},
): Promise<DevServer> {
  const child = fork('dev/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');

  async function stopServer() {
    child.kill();
    await exit;
  }

  return new Promise((resolve, reject) => {
    child.once('message', (urls: Omit<DevServer, 'stop'>) => resolve({ ...urls, stop: stopServer }));
    exit.then(
      ([exitCode]) => reject(new Error(`The dev server exited with code ${exitCode} before it was ready.`)),
      reject,
    );
  });
}
