import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { type PhoneServices, ServicesContext } from "./platform/services.ts";

/** Starts the app with the services that an entry point hands in. */
export function launchApp(services: PhoneServices): void {
  const routes = require.context("../app");
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
