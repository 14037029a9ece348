import "../language/i18n.ts";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useRefetchOnReturn } from "../platform/connectivity.ts";
import { type SecretStore, useServices } from "../platform/services.ts";
import { usePreferences } from "../preferences/preferences.ts";
import { readSession, useSession } from "../session/session.ts";
import { AppFrame } from "./app-frame.tsx";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const { secrets } = useServices();
  const isSignedIn = useSession((session) => session.current !== null);
  const [hasFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    SourceSerif4_600SemiBold,
  });
  const [isRestored, setRestored] = useState(false);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useRefetchOnReturn();
  useEffect(() => {
    void restoreDevice(secrets).finally(() => setRestored(true));
  }, [secrets]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}

/** Nothing is drawn before this, so hidden amounts never flash into view. */
async function restoreDevice(secrets: SecretStore): Promise<void> {
  await usePreferences.persist.rehydrate();
  useSession.setState({ current: await readSession(secrets) });
}
