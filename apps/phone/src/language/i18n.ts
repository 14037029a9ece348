// Hermes has no plural rules of its own.
import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en.ts";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "shell";
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  resources: { en },
  lng: "en",
  defaultNS: "shell",
  initAsync: false,
  // React draws every string as text.
  interpolation: { escapeValue: false },
});
