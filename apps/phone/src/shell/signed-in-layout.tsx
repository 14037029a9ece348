import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useCategoryList } from "@homesum/api-client/categories.ts";
import { useProfile } from "@homesum/api-client/profile.ts";
import { useUsageStats } from "@homesum/api-client/ranking.ts";
import { useDayRates } from "@homesum/api-client/rates.ts";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { ScreenBannerContext } from "@homesum/components/layout/screen-frame.tsx";
import { OverlayHost } from "@homesum/components/overlays/overlay-stack.tsx";
import { useIsRestoring } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { FirstCurrencyScreen } from "../currencies/first-currency-screen.tsx";
import { useSession } from "../session/session.ts";
import { SignedInProvider } from "../session/signed-in-provider.tsx";
import { useDailyCatchUp } from "./daily-catch-up.ts";
import { Pending } from "./loaded.tsx";
import { RetryBanner } from "./retry-banner.tsx";

const BANNER = <RetryBanner />;

export function SignedInLayout(): ReactNode {
  const session = useSession((state) => state.current);
  if (!session) return null;
  return (
    <SignedInProvider key={session.token} session={session}>
      <ScreenBannerContext value={BANNER}>
        <OverlayHost>
          <SignedInScreens />
        </OverlayHost>
      </ScreenBannerContext>
      <Upkeep />
    </SignedInProvider>
  );
}

function SignedInScreens(): ReactNode {
  const profile = useProfile();
  if (useIsRestoring()) return null;
  if (!profile.data) {
    return (
      <Screen header={<Bone width="60%" height={56} />}>
        <Pending reading={profile} />
      </Screen>
    );
  }
  if (!profile.data.primaryCurrency) return <FirstCurrencyScreen />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Draws nothing. It keeps at hand what forms start from, so that they open at once, offline too. */
function Upkeep(): ReactNode {
  useDailyCatchUp();
  useAccountList();
  useCategoryList();
  useDayRates();
  useUsageStats();
  return null;
}
