import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { writePercent } from "@homesum/domain/money/format.ts";
import { holdingsOf } from "@homesum/domain/net-worth/holdings.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Breakdown } from "./breakdown.tsx";

export function HoldingsSheet(): ReactNode {
  const { t } = useTranslation("home");
  const write = useFigureText();
  const worth = useNetWorth().data;
  if (!worth) return null;
  const { currency } = worth;
  const holdings = holdingsOf(worth);
  const sides =
    holdings.debts.rows.length > 0 ? (["assets", "debts"] as const) : (["assets"] as const);
  return (
    <Sheet
      title={t("holdings.title")}
      aside={<Figure amount={worth.total} currency={currency} size="medium" />}
    >
      {sides.map((side) => (
        <Breakdown
          key={side}
          title={t(`holdings.${side}`)}
          total={<Figure amount={holdings[side].total} currency={currency} size="medium" bare />}
        >
          {holdings[side].rows.map(({ code, balance, converted, percent }) => (
            <ListRow
              key={code}
              title={describeCurrency(code).name}
              subtitle={write.amount(balance, code)}
            >
              {converted ? (
                <Figure amount={converted} currency={currency} bare />
              ) : (
                <Caption tone="caution">{t("noRate")}</Caption>
              )}
              {percent && (
                <Words variant="smallFigure" tone="secondary">
                  {writePercent(percent, write.marks, 1, false)}
                </Words>
              )}
            </ListRow>
          ))}
        </Breakdown>
      ))}
    </Sheet>
  );
}
