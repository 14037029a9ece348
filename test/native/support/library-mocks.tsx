jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The library's mock omits `__esModule` and `useBottomSheetScrollableCreator`.
jest.mock("@gorhom/bottom-sheet", () => {
  const { ScrollView } = require("react-native");
  const SheetScrollView = (props) => <ScrollView {...props} />;
  return {
    ...require("@gorhom/bottom-sheet/mock"),
    __esModule: true,
    useBottomSheetScrollableCreator: () => SheetScrollView,
  };
});

// The library's `jestSetup` also mocks this module, but sets `FlashList` to undefined.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  };
});

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

jest.mock("expo-secure-store", () => ({
  ...jest.requireActual("expo-secure-store"),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  registerTaskAsync: jest.fn(),
}));

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  isAvailableAsync: async () => process.env.EXPO_OS === "ios",
  signInAsync: jest.fn(),
}));

// The native layer of Google sign-in, which ships no mock. Its JavaScript layer runs unchanged.
jest.mock("react-native-nitro-modules", () => ({
  NitroModules: {
    createHybridObject: () => ({
      configure() {},
      async checkPlayServices() {},
      async signOut() {},
    }),
  },
  callback: (handler) => handler,
  getHostComponent: (name) => name,
}));
