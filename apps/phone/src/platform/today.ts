import { type PlainDate, utcDateOf } from "@homesum/domain/dates/plain-date.ts";
import { getCalendars } from "expo-localization";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "./services.ts";

const MINUTE_MS = 60_000;

export function localDateOf(instant: Date): PlainDate {
  return utcDateOf(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
}

export function deviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const front = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    front.remove();
  };
}

/** The device's date. It moves on at midnight, and when the app returns to the front. */
export function useToday(): PlainDate {
  const { clock } = useServices();
  return useSyncExternalStore(watchClock, () => localDateOf(clock()));
}

export function useTimeZone(): string | undefined {
  return useSyncExternalStore(watchClock, deviceTimeZone);
}
