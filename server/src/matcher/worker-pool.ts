// Runs the functions of tasks.ts in worker threads. A worker that crashes fails its own task and is replaced.
import path from 'node:path';
import { Piscina } from 'piscina';
import type * as tasks from './tasks.ts';

type Tasks = typeof tasks;

export interface WorkerPool {
  threadCount: number;
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

/** Workers do not inherit a TypeScript loader, so the sources start them through one that registers it. */
const TASKS_URL = new URL(
  path.extname(import.meta.url) === '.ts' ? 'load-tasks.mjs' : 'tasks.js',
  import.meta.url,
);

export function createWorkerPool(threadCount: number, tasksUrl = TASKS_URL): WorkerPool {
  const pool = new Piscina({
    filename: tasksUrl.href,
    minThreads: 1,
    idleTimeout: Infinity,
    maxThreads: threadCount,
    execArgv: [],
  });
  // Emitted for a worker that fails while it has no task. Without a listener it would end the process.
  pool.on('error', (error: Error) => process.emitWarning(error));
  return {
    threadCount,
    run: (name, input) => pool.run(input, { name }),
    close: () => pool.destroy(),
  };
}
