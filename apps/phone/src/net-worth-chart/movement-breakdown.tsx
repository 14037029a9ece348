import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { emsOfDigits } from "@homesum/components/figures/hero-size.ts";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { TYPE } from "@homesum/components/theme/typography.ts";
import { Exact, signOf } from "@homesum/domain/money/decimal.ts";
import type { NetWorthSeries } from "@homesum/domain/net-worth/chart-series.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MovementRow } from "./movement-row.tsx";

const PARTS = ["balance", "fx", "added"] as const;
const FIGURE_STYLE = { signed: true, bare: true };

/** The three parts of the change over the range, under their sum. */
export function MovementBreakdown({ series }: { series: NetWorthSeries }): ReactNode {
  const { t } = useTranslation("netWorthChart", { keyPrefix: "movement" });
  const figureText = useFigureText();
  const { change, currency } = series;
  const maxMagnitude = Exact.max(...PARTS.map((part) => Exact.abs(change[part])));
  const maxFigureEms = Math.max(
    ...PARTS.map((part) => emsOfDigits(figureText.amount(change[part], currency, FIGURE_STYLE))),
  );
  const barTones = {
    balance: signOf(change.balance) < 0 ? "loss" : "accent",
    fx: "rates",
    added: "outline",
  } as const;

  function getBarRatio(part: (typeof PARTS)[number]): number {
    if (figureText.hidden || maxMagnitude.isZero()) return 0;
    return Exact.abs(change[part]).div(maxMagnitude).toNumber();
  }

  return (
    <Section
      title={t("title")}
      aside={<Figure testID="movement-total" amount={change.total} currency={currency} signed />}
    >
      <RowsCard>
        {PARTS.map((part) => (
          <MovementRow
            key={part}
            label={t(part)}
            barRatio={getBarRatio(part)}
            barTone={barTones[part]}
            figureWidth={maxFigureEms * TYPE.figure.fontSize}
          >
            <Figure
              testID={`movement-${part}`}
              amount={change[part]}
              currency={currency}
              tone={part === "added" ? "text" : undefined}
              align="right"
              {...FIGURE_STYLE}
            />
          </MovementRow>
        ))}
      </RowsCard>
      {signOf(change.added) !== 0 && <Caption>{t("addedHint")}</Caption>}
    </Section>
  );
}
