import { Platform, type TextInputProps } from "react-native";
import type { Colors } from "../theme/colors.ts";

const HIGHLIGHT_ALPHA_HEX = "55";

/** Android paints `selectionColor` behind selected text as given. iOS lowers its opacity itself. */
export function getSelectionProps({ accent }: Colors): TextInputProps {
  if (Platform.OS !== "android") return { selectionColor: accent };
  return {
    selectionColor: `${accent}${HIGHLIGHT_ALPHA_HEX}`,
    cursorColor: accent,
    selectionHandleColor: accent,
  };
}
