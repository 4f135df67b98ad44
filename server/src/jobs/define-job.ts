// The two kinds of background work that a module can declare.
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from '../db/database.ts';
import { defineStatement, type Placeholders } from '../db/define-statement.ts';
import type { Dependencies } from '../dependencies.ts';

export interface Job {
  name: string;
  cron?: string;
  run: (dependencies: Dependencies, payload: unknown) => Promise<void>;
}

export interface QueuedJob<Payload> extends Job {
  /** Pass the operation's transaction, so that the job exists only if the transaction commits. */
  enqueue: (executor: Executor, payload: Payload) => Promise<void>;
}

const addJob = defineStatement(
  (executor, { name, payload }: Placeholders<{ name: string; payload: string }>) =>
    executor.select({}).from(sql`graphile_worker.add_job(${name}, ${payload}::json)`),
);

/** A side effect that runs as soon as possible and is retried with backoff, so it may run more than once. */
export function defineQueuedJob<Payload>(definition: {
  name: string;
  payload: z.ZodType<Payload>;
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>;
}): QueuedJob<Payload> {
  const { name } = definition;
  return {
    name,
    run: (dependencies, payload) => definition.run(dependencies, definition.payload.parse(payload)),
    async enqueue(executor, payload) {
      await addJob(executor, { name, payload: JSON.stringify(payload) });
    },
  };
}

/** An idempotent sweep that selects whatever is due by the Clock. `cron` is in UTC. */
export function defineCronJob(definition: {
  name: string;
  cron: string;
  run: (dependencies: Dependencies) => Promise<void>;
}): Job {
  return definition;
}
