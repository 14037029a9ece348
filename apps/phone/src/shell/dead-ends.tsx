import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { type ErrorBoundaryProps, router } from "expo-router";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { eraseOfflineCache } from "../session/offline-cache.ts";
import { AppFrame } from "./app-frame.tsx";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  async function startOver(): Promise<void> {
    // What was cached may be what broke the screen, and would break it at every start.
    await eraseOfflineCache();
    router.replace("/");
    await retry();
  }
  return (
    <AppFrame>
      <Screen>
        <BlankState
          icon={WrenchIcon}
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("crash.action"), onPress: startOver }}
        />
      </Screen>
    </AppFrame>
  );
}

export function MissingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <BlankState
        icon={CompassIcon}
        title={t("missing.title")}
        message={t("missing.message")}
        action={{ label: t("crash.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
