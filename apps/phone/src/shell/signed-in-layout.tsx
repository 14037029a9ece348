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
import { useAlertToasts } from "../alerts/alert-toasts.ts";
import { usePushRegistration } from "../alerts/push-registration.ts";
import { FirstCurrencyScreen } from "../currencies/first-currency-screen.tsx";
import { useEntitlementSync } from "../plan/entitlement-sync.ts";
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
      <SessionEffects />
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

/** Renders nothing, so that the hooks that last for the session re-render no screen. */
function SessionEffects(): ReactNode {
  useDailyCatchUp();
  useEntitlementSync();
  usePushRegistration();
  useAlertToasts();
  // Preloaded so that forms open from the cache, also offline.
  useAccountList();
  useCategoryList();
  useDayRates();
  useUsageStats();
  return null;
}
