import { type QueriedReport, useIncomeExpenseReport } from "@homesum/api-client/reports.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { signOf } from "@homesum/domain/money/decimal.ts";
import { addPercentages, findCategoryLine } from "@homesum/domain/reports/presentation.ts";
import type { CategoryLine } from "@homesum/domain/reports/schemas.ts";
import { useLocalSearchParams } from "expo-router";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../platform/today.ts";
import { MissingScreen } from "../shell/dead-ends.tsx";
import { goBack } from "../shell/go-back.ts";
import { Pending } from "../shell/loaded.tsx";
import { TransactionListScreen } from "../transaction-list/transaction-list-screen.tsx";
import { getCategoryName } from "./category-name.ts";
import {
  type CategoryReportParams,
  categoryReportParamsSchema,
  openCategoryReport,
} from "./category-report-route.ts";
import { formatPeriodSpan } from "./format-periods.ts";
import { ShareRow } from "./share-row.tsx";
import { UnpricedNotice } from "./unpriced-notice.tsx";

/** One line of the income vs expense report: its amount, subcategories and transactions. */
export function CategoryReportScreen(): ReactNode {
  const params = categoryReportParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <CategoryReport {...params} /> : <MissingScreen />;
}

function CategoryReport({ kind, categoryId, ...query }: CategoryReportParams): ReactNode {
  const { t } = useTranslation("reports");
  const reportQuery = useIncomeExpenseReport(query, useToday());
  const report = reportQuery.data;
  const line = report && findCategoryLine(report.categories, kind, categoryId ?? null);
  const emptyState = (
    <BlankState
      icon={CalendarBlankIcon}
      title={t("nothingInCategory.title")}
      message={t("nothingInCategory.message")}
      action={{ label: t("nothingInCategory.action"), onPress: goBack }}
    />
  );

  if (!line) {
    return (
      <Screen bar={<TopBar onLeave={goBack} />}>
        {report ? emptyState : <Pending reading={reportQuery} />}
      </Screen>
    );
  }
  return (
    <TransactionListScreen
      bar={<TopBar title={getCategoryName(line)} onLeave={goBack} />}
      header={
        <>
          <Figure size="hero" amount={line.amount} currency={report.currency} />
          <Caption>
            {t("categorySubtitle", {
              kind: t(`kinds.${kind}`),
              range: formatPeriodSpan(report.periods),
            })}
          </Caption>
        </>
      }
      filter={{ ...report.range, type: kind, categoryId: categoryId ?? "none" }}
      emptyState={emptyState}
    >
      <UnpricedNotice report={report} />
      {line.subcategories.length > 0 && <Subcategories parent={line} report={report} />}
    </TransactionListScreen>
  );
}

type SubcategoriesProps = { parent: CategoryLine; report: QueriedReport };

function Subcategories({ parent, report }: SubcategoriesProps): ReactNode {
  const { t } = useTranslation("reports");
  const directLines = signOf(parent.direct) > 0 ? [{ ...parent, amount: parent.direct }] : [];
  return (
    <Section title={t("subcategories")}>
      <RowsCard>
        {addPercentages([...parent.subcategories, ...directLines]).map((line) => {
          const isDirect = line.categoryId === parent.categoryId;
          return (
            <ShareRow
              key={line.categoryId}
              title={isDirect ? t("direct") : line.name}
              line={line}
              currency={report.currency}
              onPress={isDirect ? undefined : () => openCategoryReport(line, report.query)}
            />
          );
        })}
      </RowsCard>
    </Section>
  );
}
