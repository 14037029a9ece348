import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import { usePlanGate } from "../plan/plan-gate.tsx";

/** Returns a function that resolves to whether the plan allows one more active account. */
export function useAccountLimitGate(): () => Promise<boolean> {
  const ensurePlanAllows = usePlanGate();
  const activeAccountCount = useNetWorth().data?.accounts.length;
  return () => ensurePlanAllows("accounts", activeAccountCount);
}
