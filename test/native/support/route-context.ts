import { readdirSync } from "node:fs";
import { join } from "node:path";

const APP_DIRECTORY = join(__dirname, "../../../apps/phone/app");

const routeModules = Object.fromEntries(
  readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith(".tsx"))
    .map((path) => [`./${path}`, require(join(APP_DIRECTORY, path))]),
);

/** The equivalent of Metro's `require.context` for the app's routes. */
export const routeContext = Object.assign((key) => routeModules[key], {
  keys: () => Object.keys(routeModules),
});
