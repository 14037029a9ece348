import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { type DecimalText, signOf } from "@homesum/domain/money/decimal.ts";
import { useTranslation } from "react-i18next";

/** Returns a neutral label if `net` is zero or undefined, or while amounts are hidden. */
export function useNetLabel(net: DecimalText | undefined): string {
  const { t } = useTranslation("reports", { keyPrefix: "net" });
  const { hidden } = useFigureText();
  if (hidden || net === undefined || signOf(net) === 0) return t("neutral");
  return t(signOf(net) > 0 ? "profit" : "loss");
}
