import { asFailure } from "@homesum/api-client/failure.ts";
import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { CautionBadge } from "@homesum/components/feedback/caution-badge.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { type PlainDate, utcDateOf, writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { NetWorth } from "@homesum/domain/net-worth/schemas.ts";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../platform/connectivity.ts";
import { localDateOf, useToday } from "../platform/today.ts";
import { useRefresh } from "../shell/refresh.ts";

type RatesStatusProps = {
  worth: Pick<NetWorth, "stale" | "ratesAsOf" | "sampleRates">;
  error: Error | null;
  isRefreshing?: boolean;
};

export function RatesStatus({ worth, error, isRefreshing }: RatesStatusProps): ReactNode {
  const { t } = useTranslation("home", { keyPrefix: "rates" });
  const today = useToday();
  const isOnline = useIsOnline();
  const refresh = useRefresh();

  function staleness(): string | undefined {
    if (!isOnline || asFailure(error)?.kind === "offline") return t("offline");
    if (error) return t("failed");
    return worth.stale.length > 0 ? t("old", { codes: worth.stale.join(", ") }) : undefined;
  }

  const stale = staleness();
  if (!stale && !worth.ratesAsOf) return null;
  return (
    <Touchable
      accessibilityHint={t("refresh")}
      onPress={refresh}
      style={{ marginBottom: -12, paddingVertical: 8 }}
    >
      <Row wrap>
        {stale ? <CautionBadge>{stale}</CautionBadge> : null}
        {worth.sampleRates && <CautionBadge>{t("samples")}</CautionBadge>}
        {worth.ratesAsOf ? (
          <Caption>{t("asOf", { time: writeRateTime(worth.ratesAsOf, today) })}</Caption>
        ) : null}
        {isRefreshing && <SlowSpinner tone="secondary" size={14} />}
      </Row>
    </Touchable>
  );
}

/** Midnight UTC stands for a rate with only a date, which must not slip into the day before. */
function writeRateTime(asOf: string, today: PlainDate): string {
  const instant = new Date(asOf);
  const date = utcDateOf(instant);
  if (Date.parse(date) === instant.getTime()) return writeDate(date);
  return format(instant, localDateOf(instant) === today ? "HH:mm" : "d MMM yyyy, HH:mm");
}
