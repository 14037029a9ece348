import { type Schedule, scheduleEndpoints } from "@homesum/domain/schedules/schemas.ts";
import { subscriptionEndpoints } from "@homesum/domain/subscriptions/schemas.ts";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { itemsOf, keyOf, type Reading, useRead } from "./reading.ts";
import { type Saving, useSave, useWrite, type Writing } from "./writing.ts";

const LIST_KEYS = [keyOf(scheduleEndpoints.list, {}), keyOf(subscriptionEndpoints.list, {})];

/** Ordered by `nextDate`, with paused schedules last. */
export function useScheduleList(): Reading<Schedule[]> {
  return useRead(scheduleEndpoints.list, {}, { select: itemsOf });
}

/** Fetches on every mount, because a form that starts from a stale row would overwrite newer values. */
export function useSchedule(id: string): Reading<Schedule> {
  return useRead(scheduleEndpoints.read, { id }, { gcTime: 0, meta: { offline: "never" } });
}

export function useSaveSchedule(): Saving<typeof scheduleEndpoints> {
  return useSave(scheduleEndpoints);
}

/** Also updates the cached lists, so that a pause switch does not revert during the refetch. */
export function useUpdateSchedule(): Writing<typeof scheduleEndpoints.update> {
  const call = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => call(scheduleEndpoints.update, request),
    onSuccess(updated) {
      const replaceRow = (row: Schedule): Schedule => (row.id === updated.id ? updated : row);
      for (const key of LIST_KEYS) {
        queryClient.setQueryData<{ items: Schedule[] }>(
          key,
          (list) => list && { ...list, items: list.items.map(replaceRow) },
        );
      }
    },
  });
}

export function useDeleteSchedule(): Writing<typeof scheduleEndpoints.remove> {
  return useWrite(scheduleEndpoints.remove);
}
