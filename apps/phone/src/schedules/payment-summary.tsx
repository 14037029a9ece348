import { Figure } from "@homesum/components/figures/figure.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { Exact } from "@homesum/domain/money/decimal.ts";
import type { Frequency } from "@homesum/domain/schedules/schemas.ts";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Payment, PaymentDescription } from "./describe-payment.ts";

/** The screen gutters, card padding, tile and pause switch around the amount. */
const AMOUNT_INSET = 186;

type PaymentSummaryProps = {
  payment: Payment;
  description: PaymentDescription;
  currency: string;
  frequency: Frequency;
  statusText: string;
};

export function PaymentSummary({
  payment,
  description,
  currency,
  frequency,
  statusText,
}: PaymentSummaryProps): ReactNode {
  const { t } = useTranslation("schedules");
  const { type, amount } = payment;
  const { title, category } = description;
  return (
    <Row gap={12} style={{ paddingVertical: 10 }}>
      {category ? (
        <Tile emoji={category.emoji} color={category.color} />
      ) : (
        <Tile icon={type === "transfer" ? ArrowsLeftRightIcon : RepeatIcon} />
      )}
      <Column gap={2} style={{ flex: 1 }}>
        <Words variant="strong">{title}</Words>
        <Figure
          amount={type === "expense" ? new Exact(amount).neg() : amount}
          currency={currency}
          inset={AMOUNT_INSET}
          signed={type === "income"}
          tone={type === "income" ? undefined : "text"}
        />
        <Caption>{[t(`frequencies.${frequency}`), statusText].join(" · ")}</Caption>
      </Column>
    </Row>
  );
}
