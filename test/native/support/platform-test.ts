import { Platform } from "react-native";

export const testOnIos = Platform.OS === "ios" ? test : test.skip;
