// Equals the time zone that expo-localization's mock reports.
process.env.TZ = "America/New_York";

/** Prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@react-native",
  "@shopify/flash-list",
  "emoji-regex",
  "expo",
  "phosphor-react-native",
  "react-native",
  "standard-navigation",
];

export default {
  // The default on two cores is one worker, which would transform the two platforms in sequence.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: import.meta.dirname,
    roots: ["<rootDir>/native"],
    testPathIgnorePatterns: platform === "ios" ? ["\\.android\\.test\\.tsx$"] : [],
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "<rootDir>/native/support/build-settings.ts",
      "<rootDir>/native/support/hermes-globals.ts",
      "<rootDir>/native/support/library-mocks.tsx",
    ],
    setupFilesAfterEnv: ["<rootDir>/native/support/test-hooks.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/lib/commonjs/.+\\.js$",
    ],
    clearMocks: true,
  })),
};
