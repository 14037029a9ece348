import type { Grouping } from "@homesum/domain/dates/periods.ts";
import type { SavedRange } from "@homesum/domain/dates/ranges.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const APPEARANCES = ["system", "light", "dark"] as const;

type Preferences = {
  appearance: (typeof APPEARANCES)[number];
  amountsHidden: boolean;
  netWorthRange: SavedRange;
  netWorthGrouping: Grouping;
  isLineWithoutFxVisible: boolean;
};

const DEFAULTS: Preferences = {
  appearance: "system",
  amountsHidden: false,
  netWorthRange: "1y",
  netWorthGrouping: "day",
  isLineWithoutFxVisible: false,
};

/** What this device remembers. Change it with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULTS, {
    name: "homesum.preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function forgetPreferences(): void {
  usePreferences.setState(DEFAULTS);
  usePreferences.persist.clearStorage();
}
