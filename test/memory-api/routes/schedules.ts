import { presentSchedule, presentSchedules } from "@homesum/domain/schedules/presentation.ts";
import { changeSchedule, settleSchedule } from "@homesum/domain/schedules/rules.ts";
import { scheduleEndpoints } from "@homesum/domain/schedules/schemas.ts";
import { deleteSchedule } from "../cascades.ts";
import { defineUserRoute } from "../route.ts";
import { getRuleContext } from "../scope.ts";

function readSchedule(scope, { id }) {
  return presentSchedule(scope.tables.schedules.requireRow(id), getRuleContext(scope));
}

export function saveSchedule(scope, schedule) {
  return readSchedule(scope, scope.tables.schedules.saveRow(schedule));
}

function createSchedule(scope, { body }) {
  return saveSchedule(scope, settleSchedule(body, getRuleContext(scope)));
}

function updateSchedule(scope, { id, body }) {
  const stored = scope.tables.schedules.requireRow(id);
  return saveSchedule(scope, changeSchedule(stored, body, getRuleContext(scope)));
}

export const scheduleRoutes = [
  defineUserRoute(scheduleEndpoints.list, (scope) => ({
    items: presentSchedules(getRuleContext(scope)),
  })),
  defineUserRoute(scheduleEndpoints.read, readSchedule),
  defineUserRoute(scheduleEndpoints.create, createSchedule),
  defineUserRoute(scheduleEndpoints.update, updateSchedule),
  defineUserRoute(scheduleEndpoints.remove, ({ tables }, { id }) => deleteSchedule(tables, id)),
];
