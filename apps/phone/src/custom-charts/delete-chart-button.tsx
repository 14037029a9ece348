import { useDeleteChart } from "@homesum/api-client/custom-charts.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { confirmLoss } from "@homesum/components/overlays/confirm.tsx";
import type { CustomChart } from "@homesum/domain/charts/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toastFailure } from "../shell/failure-words.ts";

type DeleteChartButtonProps = { chart: CustomChart; onDeleted: () => void };

export function DeleteChartButton({ chart, onDeleted }: DeleteChartButtonProps): ReactNode {
  const { t } = useTranslation("customCharts", { keyPrefix: "delete" });
  const deletion = useDeleteChart();

  async function confirmAndDelete(): Promise<void> {
    const title = t("title", { name: chart.name });
    if (await confirmLoss({ title, message: t("message"), confirm: t("confirm") })) {
      deletion.mutate({ id: chart.id }, { onSuccess: onDeleted, onError: toastFailure });
    }
  }

  return (
    <ActionButton
      look="dangerLink"
      label={t("action")}
      busy={deletion.isPending}
      onPress={confirmAndDelete}
    />
  );
}
