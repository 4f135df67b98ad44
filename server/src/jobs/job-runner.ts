// Runs the modules' jobs with graphile-worker.
import { parseCronItems, run, type Runner, type RunnerOptions, runOnce } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './define-job.ts';
import { JOBS } from './job-list.ts';
import { createQueueLogger } from './queue-logger.ts';

const JOB_CONCURRENCY = 2;

async function runJob(dependencies: Dependencies, job: Job, payload: unknown): Promise<void> {
  const hasSucceeded = await job.run(dependencies, payload).then(
    () => true,
    (error: unknown) => dependencies.logger.error({ error, job: job.name }, 'Job failed'),
  );
  // The queue logs and stores the message of what is thrown; the original may contain query parameters.
  if (!hasSucceeded) throw new Error(`Job ${job.name} failed; the server log has the cause`);
}

function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    logger: createQueueLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => runJob(dependencies, job, payload)]),
    ),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { maxAttempts: 1 } }] : [],
  );
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs every cron job once, whatever its schedule, and then every queued job. */
export async function runDueJobs(dependencies: Dependencies): Promise<void> {
  for (const job of JOBS) {
    if (job.cron) await job.run(dependencies, {});
  }
  await runOnce(createRunnerOptions(dependencies));
}
