import { Notice } from "@homesum/components/feedback/notice.tsx";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function UnpricedNotice({ report: { unpriced, currency } }: { report: Report }): ReactNode {
  const { t } = useTranslation("reports");
  if (unpriced.length === 0) return null;
  return <Notice kind="caution">{t("unpriced", { codes: unpriced.join(", "), currency })}</Notice>;
}
