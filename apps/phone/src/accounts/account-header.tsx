import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import type { NetWorth } from "@homesum/domain/net-worth/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RatesStatus } from "../home/rates-status.tsx";

const NO_RATE_STATUS = { stale: [], ratesAsOf: null, sampleRates: false };

export function AccountHeader({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts");
  const { name, kind, emoji, color, currency, balance } = account;
  return (
    <View>
      <Row gap={12} style={{ marginBottom: 6 }}>
        <Tile emoji={emoji} color={color} />
        <Column gap={2} style={{ flex: 1 }}>
          <Words role="heading" variant="heading">
            {name}
          </Words>
          <Caption>
            {t("detail.kindAndCurrency", {
              kind: t(`kinds.${kind}`),
              currency: describeCurrency(currency).name,
            })}
          </Caption>
        </Column>
      </Row>
      <Figure
        size="hero"
        testID="account-balance"
        amount={balance}
        currency={currency}
        short={false}
      />
      <ConvertedBalance account={account} />
      <BalanceStatus currency={currency} />
    </View>
  );
}

function ConvertedBalance({ account: { id, currency } }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "detail" });
  const figureText = useFigureText();
  const netWorth = useNetWorth().data;
  const converted = netWorth?.accounts.find((account) => account.id === id)?.converted;
  if (!netWorth || converted === undefined || currency === netWorth.currency) return null;

  const primary = netWorth.currency;
  if (converted === null)
    return <Caption tone="caution">{t("noRate", { currency, primary })}</Caption>;

  const rate = findAppliedRate(netWorth, currency);
  return (
    <Row wrap gap={4} testID="account-value" style={{ alignItems: "baseline", rowGap: 0 }}>
      <Figure amount={converted} currency={primary} size="small" tone="text" />
      {rate && (
        <Caption>
          {t("atRate", { rate: figureText.rate({ base: currency, quote: primary, rate }) })}
        </Caption>
      )}
    </Row>
  );
}

/** A balance that needs no rate can still be stale, when offline or after a failed refetch. */
function BalanceStatus({ currency }: { currency: string }): ReactNode {
  const { data: netWorth, error } = useNetWorth();
  if (!netWorth) return null;
  const stale = netWorth.stale.filter((code) => code === currency || code === netWorth.currency);
  const status = findAppliedRate(netWorth, currency) ? { ...netWorth, stale } : NO_RATE_STATUS;
  return <RatesStatus worth={status} error={error} />;
}

/** Undefined for the primary currency, an unpriced one, and one whose total balance is zero. */
function findAppliedRate(netWorth: NetWorth, currency: string): Exact | undefined {
  const rate = netWorth.currencies.find(({ code }) => code === currency)?.rate;
  return rate && currency !== netWorth.currency ? new Exact(rate) : undefined;
}
