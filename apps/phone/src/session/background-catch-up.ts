import { catchUp } from "@homesum/api-client/catch-up.ts";
import { connectApi } from "@homesum/api-client/client.ts";
import { asFailure } from "@homesum/api-client/failure.ts";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { PhoneServices } from "../platform/services.ts";
import { deviceTimeZone } from "../platform/today.ts";
import { forgetSession, readSession } from "./session.ts";

const TASK_NAME = "catch-up";
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/** Call from the entry module's top level: a background launch mounts no component. */
export function registerBackgroundCatchUp(services: PhoneServices): Promise<void> {
  const { api, secrets } = services;
  defineTask(TASK_NAME, async () => {
    try {
      const session = await readSession(secrets);
      if (session) await catchUp(connectApi(api, session), deviceTimeZone());
      return BackgroundTaskResult.Success;
    } catch (error) {
      if (asFailure(error)?.status === 401) await forgetSession(services);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
