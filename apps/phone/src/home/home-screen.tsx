import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import { Screen } from "@homesum/components/layout/screen.tsx";
import type { ReactNode } from "react";
import { Loaded } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { AccountsPanel } from "./accounts-panel.tsx";
import { FirstAccount } from "./first-account.tsx";
import { HomeHeader } from "./home-header.tsx";

export function HomeScreen(): ReactNode {
  const reading = useNetWorth();
  return (
    <Screen header={<HomeHeader reading={reading} />} onRefresh={useRefresh()}>
      <Loaded reading={reading}>
        {(worth) =>
          worth.accounts.length > 0 ? <AccountsPanel worth={worth} /> : <FirstAccount />
        }
      </Loaded>
    </Screen>
  );
}
