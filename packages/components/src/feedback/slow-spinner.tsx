import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { type Tone, useColors } from "../theme/colors.ts";

const PATIENCE_MS = 400;

/** Mount it when a wait begins. It stays away for a quick one, which it would only make flicker. */
export function SlowSpinner({
  tone = "accent",
  size = 24,
}: {
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { t } = useTranslation("components");
  const colors = useColors();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <ActivityIndicator aria-label={t("loading")} color={colors[tone]} size={size} />;
}
