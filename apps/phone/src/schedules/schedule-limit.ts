import { useScheduleList } from "@homesum/api-client/schedules.ts";
import { router } from "expo-router";
import { usePlanGate } from "../plan/plan-gate.tsx";

/** Returns a function that resolves true if one more schedule may be active, after the Paywall if needed. */
export function useScheduleLimit(): () => Promise<boolean> {
  const ensurePlanAllows = usePlanGate();
  const activeCount = useScheduleList().data?.filter(({ status }) => status === "active").length;
  return () => ensurePlanAllows("schedules", activeCount);
}

export function useAddSchedule(kind: "payment" | "subscription"): () => Promise<void> {
  const ensureScheduleAllowed = useScheduleLimit();
  return async function addSchedule() {
    if (await ensureScheduleAllowed())
      router.navigate({ pathname: "/schedules/new", params: { kind } });
  };
}
