import { type JobHelpers, Logger, parseCronItems, type Runner, run } from "graphile-worker";
import type { Runtime } from "../runtime.ts";

export type Job = {
  name: string;
  /** A crontab time in UTC. Each run happens on one server only. */
  cron?: string;
  /** Also runs whenever a server starts, to make up for downtime. */
  atStart?: boolean;
  /** A job that throws is tried again later. */
  run: (runtime: Runtime, payload: unknown, helpers: JobHelpers) => Promise<void>;
};

export async function startJobQueue(runtime: Runtime, jobs: readonly Job[]): Promise<Runner> {
  const { log, settings } = runtime;
  const task = (job: Job) => (payload: unknown, helpers: JobHelpers) =>
    job.run(runtime, payload, helpers).catch((err: Error) => {
      log.error({ err, job: job.name }, "job failed");
      // The queue stores and logs the message that it is given, so it gets none of the original.
      throw new Error(`${job.name} failed`);
    });

  const runner = await run({
    connectionString: settings.DATABASE_URL,
    concurrency: 3,
    maxPoolSize: 4,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => log[level === "error" ? "error" : "debug"](message),
    ),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, task(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) => (cron ? { task: name, match: cron } : [])),
    ),
  });
  for (const { name, atStart } of jobs) {
    if (atStart) await runner.addJob(name, {}, { jobKey: name });
  }
  return runner;
}
