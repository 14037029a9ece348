import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import {
  type DecimalText,
  Exact,
  ONE,
  percentChange,
  signOf,
} from "@homesum/domain/money/decimal.ts";
import { formatRateChange, writePercent } from "@homesum/domain/money/format.ts";
import { storyOf } from "@homesum/domain/net-worth/story.ts";
import { readablePair } from "@homesum/domain/rates/conversion.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Breakdown } from "./breakdown.tsx";

export function SinceYesterdaySheet(): ReactNode {
  const { t } = useTranslation("home");
  const write = useFigureText();
  const worth = useNetWorth().data;
  if (!worth) return null;
  const { currency, delta, movedAccounts } = worth;
  const moves = worth.currencies
    .flatMap(({ code, fx, rate, previousRate }) =>
      rate && previousRate && signOf(fx) !== 0 ? { code, fx, rate, previousRate } : [],
    )
    .sort((a, b) => new Exact(b.fx).abs().cmp(new Exact(a.fx).abs()));
  const subtotal = (amount: DecimalText): ReactNode => (
    <Figure amount={amount} currency={currency} size="medium" signed bare />
  );

  return (
    <Sheet
      title={t("delta.title")}
      aside={<Figure amount={delta.total} currency={currency} size="medium" signed />}
    >
      <Caption>{t(`delta.story.${storyOf(delta)}`)}</Caption>
      <Breakdown
        title={t("balance")}
        total={subtotal(delta.balance)}
        ifEmpty={t("delta.noBalanceChange")}
      >
        {movedAccounts.map(({ id, name, emoji, color, change, converted, ...account }) => (
          <ListRow
            key={id}
            leading={<Tile emoji={emoji} color={color} />}
            title={name}
            subtitle={write.amount(change, account.currency, { signed: true })}
          >
            {converted ? (
              <Figure amount={converted} currency={currency} signed bare />
            ) : (
              <Caption tone="caution">{t("noRate")}</Caption>
            )}
          </ListRow>
        ))}
      </Breakdown>
      <Breakdown title={t("fx")} total={subtotal(delta.fx)} ifEmpty={t("delta.noRateChange")}>
        {moves.map((move) => (
          <RateMove key={move.code} {...move} primary={currency} />
        ))}
      </Breakdown>
    </Sheet>
  );
}

type RateMoveProps = { code: string; primary: string } & Record<
  "fx" | "rate" | "previousRate",
  DecimalText
>;

function RateMove({ code, primary, fx, rate, previousRate }: RateMoveProps): ReactNode {
  const { t } = useTranslation("home");
  const { marks } = useFigureText();
  const { base, quote } = readablePair({ base: code, quote: primary, rate: new Exact(rate) });
  const toPairRate = (value: DecimalText): Exact =>
    base === code ? new Exact(value) : ONE.div(value);
  const percent = percentChange(previousRate, new Exact(rate).minus(previousRate));
  return (
    <ListRow
      title={describeCurrency(code).name}
      subtitle={t("delta.rateMove", {
        base,
        quote,
        ...formatRateChange(toPairRate(previousRate), toPairRate(rate), marks),
      })}
    >
      <Figure amount={fx} currency={primary} signed bare />
      {percent && (
        <Words variant="smallFigure" tone="secondary">
          {writePercent(percent, marks)}
        </Words>
      )}
    </ListRow>
  );
}
