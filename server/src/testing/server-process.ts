// Starts and kills a child process whose entry point calls `serveWithStandIns`.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../config.ts';
import type { ProcessStatistics } from './serve-with-stand-ins.ts';

const DEFAULT_ENTRY_URL = new URL('server-main.ts', import.meta.url);

/** The process has the memory settings of `npm start`. Its log is discarded. */
export async function startServerProcess(environment: Environment, entryUrl = DEFAULT_ENTRY_URL) {
  const child = fork(entryUrl, {
    execArgv: ['--import', 'tsx', '--max-old-space-size=1024'],
    env: { ...process.env, MALLOC_ARENA_MAX: '2', ...environment },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');

  async function receiveMessage<Message>(): Promise<Message> {
    const [message] = (await Promise.race([
      once(child, 'message'),
      exit.then(([code]) => Promise.reject(new Error(`The server process exited with code ${code}`))),
    ])) as [Message];
    return message;
  }

  return {
    url: await receiveMessage<string>(),
    getStatistics: () => {
      child.send('statistics');
      return receiveMessage<ProcessStatistics>();
    },
    kill: async () => {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
