import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RatesStatus } from "../home/rates-status.tsx";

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
    </View>
  );
}

function ConvertedBalance({ account: { id, currency } }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "detail" });
  const figureText = useFigureText();
  const { data: netWorth, error, isFetching } = useNetWorth();
  const converted = netWorth?.accounts.find((account) => account.id === id)?.converted;
  if (!netWorth || converted === undefined || currency === netWorth.currency) return null;

  const primary = netWorth.currency;
  if (converted === null)
    return <Caption tone="caution">{t("noRate", { currency, primary })}</Caption>;

  // `currencies` omits a currency whose total balance is zero.
  const rate = netWorth.currencies.find(({ code }) => code === currency)?.rate;
  const staleCodes = netWorth.stale.filter((code) => code === currency || code === primary);
  return (
    <>
      <Row wrap gap={4} testID="account-value" style={{ alignItems: "baseline", rowGap: 0 }}>
        <Figure amount={converted} currency={primary} size="small" tone="text" />
        {rate ? (
          <Caption>
            {t("atRate", {
              rate: figureText.rate({ base: currency, quote: primary, rate: new Exact(rate) }),
            })}
          </Caption>
        ) : null}
      </Row>
      <RatesStatus
        worth={{ ...netWorth, stale: staleCodes }}
        error={error}
        isRefreshing={isFetching}
      />
    </>
  );
}
