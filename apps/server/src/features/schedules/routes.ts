import { presentSchedules } from "@homesum/domain/schedules/presentation.ts";
import { scheduleEndpoints } from "@homesum/domain/schedules/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { createSchedule, deleteSchedule, readSchedule, updateSchedule } from "./editing.ts";
import { loadScheduleContext } from "./rows.ts";

export const scheduleRoutes = [
  userRoute(scheduleEndpoints.list, async (scope) => ({
    items: presentSchedules(await loadScheduleContext(scope)),
  })),
  userRoute(scheduleEndpoints.read, (scope, { id }) => readSchedule(scope, id)),
  userRoute(scheduleEndpoints.create, (scope, { body }) => createSchedule(scope, body)),
  userRoute(scheduleEndpoints.update, (scope, { id, body }) => updateSchedule(scope, id, body)),
  userRoute(scheduleEndpoints.remove, (scope, { id }) => deleteSchedule(scope, id)),
];
