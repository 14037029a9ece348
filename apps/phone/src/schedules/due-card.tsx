import { useCatchUp } from "@homesum/api-client/catch-up.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { countPostable } from "@homesum/domain/schedules/presentation.ts";
import type { Schedule } from "@homesum/domain/schedules/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deviceTimeZone } from "../platform/today.ts";
import { toastFailure } from "../shell/failure-words.ts";

/** `schedules` must be all of the user's, because one catch-up posts every due occurrence. */
export function DueCard({ schedules }: { schedules: readonly Schedule[] }): ReactNode {
  const { t } = useTranslation("schedules");
  const catchUpMutation = useCatchUp();
  const dueCount = countPostable(schedules);

  function postDuePayments(): void {
    catchUpMutation
      .mutateAsync(deviceTimeZone())
      .then((count) => showToast(t("posted", { count })), toastFailure);
  }

  if (dueCount === 0) return null;
  return (
    <ContentCard>
      <Row spread style={{ rowGap: 8 }}>
        <Words variant="strong">{t("dueCount", { count: dueCount })}</Words>
        <ActionButton
          compact
          label={t("postNow")}
          busy={catchUpMutation.isPending}
          onPress={postDuePayments}
        />
      </Row>
    </ContentCard>
  );
}
