import { listen } from "./http/listen.ts";
import { jobs } from "./jobs.ts";
import { newRuntime, type Runtime, type Services } from "./runtime.ts";
import { startJobQueue } from "./services/job-queue.ts";
import type { Settings } from "./settings.ts";

export type RunningServer = { url: string; runtime: Runtime; stop: () => Promise<void> };

/** Serves the API and works off jobs, on a migrated database. `stop` lets both finish first. */
export async function startServer(settings: Settings, services: Services): Promise<RunningServer> {
  const runtime = newRuntime(settings, services);
  // graphile-worker does not await the query that stores a job's result. In a database outage that
  // query rejects, and Node would exit. The job's next cron run repeats its work.
  process.on("unhandledRejection", (err) => runtime.log.error({ err }, "unhandled rejection"));
  const queue = await startJobQueue(runtime, jobs);
  const http = await listen(runtime).catch(async (error: Error) => {
    await queue.stop();
    throw error;
  });
  async function stop(): Promise<void> {
    await Promise.all([http.stop(), queue.stop()]);
  }
  return { url: http.url, runtime, stop };
}
