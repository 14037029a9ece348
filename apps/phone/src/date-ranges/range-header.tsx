import { asFailure } from "@homesum/api-client/failure.ts";
import type { Reading } from "@homesum/api-client/reading.ts";
import { CautionBadge } from "@homesum/components/feedback/caution-badge.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../platform/connectivity.ts";
import { PlaceholderDimmer } from "./placeholder-dimmer.tsx";

/** The same in every state, so that the range selector below the header never moves. */
const MIN_HEIGHT = 110;

type RangeHeaderProps = { query: Reading<unknown>; label: string; children: ReactNode };

/** The header figures of a date range, under `label` and the status of their `query`. */
export function RangeHeader({ query, label, children }: RangeHeaderProps): ReactNode {
  const { t } = useTranslation("dateRanges");
  const isOffline = !useIsOnline() || asFailure(query.error)?.kind === "offline";
  return (
    <PlaceholderDimmer isActive={query.isPlaceholderData}>
      <View style={{ minHeight: MIN_HEIGHT, justifyContent: "space-between" }}>
        <Row wrap style={{ minHeight: 18 }}>
          <Words testID="range-header-label" variant="overline" tone="secondary">
            {label}
          </Words>
          {isOffline && <CautionBadge>{t("offline")}</CautionBadge>}
          {query.isFetching && <SlowSpinner tone="text" size={14} />}
        </Row>
        {children}
      </View>
    </PlaceholderDimmer>
  );
}

/** Replaces `RangeHeader` while the range loads, and when it has no figures. */
export function EmptyRangeHeader({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useTranslation("dateRanges");
  return (
    <View style={{ minHeight: MIN_HEIGHT, justifyContent: "center" }}>
      {isLoading ? (
        <Bone width="65%" height={56} />
      ) : (
        <Words variant="title" tone="secondary">
          {t("noTotal")}
        </Words>
      )}
    </View>
  );
}
