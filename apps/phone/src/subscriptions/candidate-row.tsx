import { useDismissCandidate, useTrackCandidate } from "@homesum/api-client/subscriptions.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { SubscriptionCandidate } from "@homesum/domain/subscriptions/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useEnableAlerts } from "../alerts/enable-alerts.ts";
import type { DescribePayment, Payment } from "../schedules/describe-payment.ts";
import { PaymentSummary } from "../schedules/payment-summary.tsx";
import { toastFailure } from "../shell/failure-words.ts";

type CandidateRowProps = {
  candidate: SubscriptionCandidate;
  describePayment: DescribePayment;
  ensureScheduleAllowed: () => Promise<boolean>;
};

export function CandidateRow({
  candidate,
  describePayment,
  ensureScheduleAllowed,
}: CandidateRowProps): ReactNode {
  const { t } = useTranslation("subscriptions", { keyPrefix: "candidate" });
  const { id, currency, frequency, lastDate } = candidate;
  const payment: Payment = { ...candidate, type: "expense", toAccountId: null };
  const description = describePayment(payment);
  const enableAlerts = useEnableAlerts();
  const trackMutation = useTrackCandidate();
  const dismissMutation = useDismissCandidate();

  async function trackCandidate(): Promise<void> {
    if (!(await ensureScheduleAllowed())) return;
    const { nextDate } = await trackMutation.mutateAsync({ id });
    showToast(t("tracked", { date: writeDate(nextDate) }));
    await enableAlerts();
  }

  async function dismissCandidate(): Promise<void> {
    await dismissMutation.mutateAsync({ id });
    showToast(t("dismissed"));
  }

  return (
    <View testID="candidate" style={{ paddingBottom: 14 }}>
      <PaymentSummary
        payment={payment}
        description={description}
        currency={currency}
        frequency={frequency}
        statusText={t("lastCharge", { date: writeDate(lastDate) })}
      />
      <Row wrap>
        <ActionButton
          compact
          label={t("track")}
          aria-label={`${t("track")}: ${description.title}`}
          busy={trackMutation.isPending}
          onPress={() => trackCandidate().catch(toastFailure)}
          style={{ flexGrow: 1 }}
        />
        <ActionButton
          compact
          look="soft"
          label={t("dismiss")}
          aria-label={`${t("dismiss")}: ${description.title}`}
          busy={dismissMutation.isPending}
          onPress={() => dismissCandidate().catch(toastFailure)}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </View>
  );
}
