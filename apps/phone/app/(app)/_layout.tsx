export { SignedInLayout as default } from "../../src/shell/signed-in-layout.tsx";

export const unstable_settings = { anchor: "(tabs)" };
