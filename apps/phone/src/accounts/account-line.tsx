import { Figure } from "@homesum/components/figures/figure.tsx";
import { ListRow, type ListRowProps } from "@homesum/components/layout/list-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type AccountLineProps = Pick<ListRowProps, "onPress" | "testID"> & {
  account: Pick<Account, "name" | "kind" | "emoji" | "color" | "currency" | "balance">;
  /** Null where there is no rate, and undefined while that is not known. */
  converted: DecimalText | null | undefined;
  primary: string;
};

export function AccountLine({ account, converted, primary, ...row }: AccountLineProps): ReactNode {
  const { t } = useTranslation("accounts");
  const { name, kind, emoji, color, currency, balance } = account;
  return (
    <ListRow
      leading={<Tile emoji={emoji} color={color} />}
      title={name}
      subtitle={t(`kinds.${kind}`)}
      {...row}
    >
      <Figure amount={balance} currency={currency} align="right" />
      {converted === null && <Caption tone="caution">{t("noRate")}</Caption>}
      {converted && currency !== primary ? (
        <Figure amount={converted} currency={primary} size="small" tone="secondary" align="right" />
      ) : null}
    </ListRow>
  );
}
