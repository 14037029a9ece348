import { type NetWorth, netWorthEndpoints } from "@homesum/domain/net-worth/schemas.ts";
import { type Reading, useRead } from "./reading.ts";

export function useNetWorth(): Reading<NetWorth> {
  return useRead(netWorthEndpoints.today, {}, { meta: { offline: "first" } });
}
