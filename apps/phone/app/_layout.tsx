export { CrashScreen as ErrorBoundary } from "../src/shell/dead-ends.tsx";
export { RootLayout as default } from "../src/shell/root-layout.tsx";
