import { Platform, type Role } from "react-native";

/** React Native maps "tab" to no iOS trait, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE: Role = Platform.OS === "ios" ? "button" : "tab";
