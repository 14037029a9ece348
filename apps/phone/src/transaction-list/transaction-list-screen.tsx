import type { TransactionListFilter } from "@homesum/api-client/transaction-list.ts";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { CardSlice } from "@homesum/components/layout/cards.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import type { ScreenParts } from "@homesum/components/layout/screen-frame.tsx";
import { GUTTER } from "@homesum/components/theme/metrics.ts";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "../platform/today.ts";
import { Pending } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { DayHeading, UpcomingHeading } from "./list-headings.tsx";
import { buildListItems, type ListItem } from "./list-items.ts";
import { NextPageFooter } from "./next-page-footer.tsx";
import { useRowLookups } from "./row-lookups.ts";
import { useScrollPaging } from "./scroll-paging.ts";
import { TransactionLine } from "./transaction-line.tsx";

type TransactionListScreenProps = Pick<ScreenParts, "bar" | "header"> & {
  /** With `accountId`, each row shows the change to that account's balance. */
  filter: TransactionListFilter;
  /** Rendered when no transaction matches `filter`. */
  emptyState: ReactNode;
  /** Rendered at the end, once the last page has loaded. */
  endOfList?: ReactNode;
  /** Rendered on the panel, above the list. */
  children?: ReactNode;
};

/** A screen that pages through `GET /transactions` and groups the rows by day. */
export function TransactionListScreen({
  filter,
  emptyState,
  endOfList,
  children,
  ...screenParts
}: TransactionListScreenProps): ReactNode {
  const { query, onStartReached, onEndReached } = useScrollPaging(filter);
  const today = useToday();
  const { data: lookups, error: lookupsError } = useRowLookups();
  const [isUpcomingExpanded, setUpcomingExpanded] = useState(false);
  const pages = lookups && query.data?.pages;
  const items = useMemo(
    () => buildListItems(pages?.flatMap((page) => page.items) ?? [], today, isUpcomingExpanded),
    [pages, today, isUpcomingExpanded],
  );

  function renderItem(item: ListItem): ReactNode {
    if (item.type === "dayHeading") return <DayHeading date={item.date} today={today} />;
    if (item.type === "upcomingHeading") {
      return (
        <UpcomingHeading
          upcomingCount={item.upcomingCount}
          isExpanded={isUpcomingExpanded}
          onToggle={() => setUpcomingExpanded(!isUpcomingExpanded)}
        />
      );
    }
    return (
      <View style={item.isLast && styles.section}>
        <CardSlice first={item.isFirst} last={item.isLast}>
          {lookups && (
            <TransactionLine
              transaction={item.transaction}
              lookups={lookups}
              viewedAccountId={filter.accountId}
              isUpcoming={item.transaction.date > today}
            />
          )}
        </CardSlice>
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (!pages || (query.isPlaceholderData && items.length === 0))
      return <Pending reading={{ error: query.error ?? lookupsError }} />;
    if (query.hasNextPage) return <NextPageFooter query={query} />;
    return (
      <>
        {items.length === 0 && emptyState}
        {endOfList}
      </>
    );
  }

  return (
    <ListScreen
      {...screenParts}
      scrollResetKey={JSON.stringify(filter)}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderRow={renderItem}
      onRefresh={useRefresh()}
      onStartReached={onStartReached}
      onEndReached={onEndReached}
      below={<Column>{renderFooter()}</Column>}
    >
      {children ? <Column style={styles.section}>{children}</Column> : null}
      {query.isPlaceholderData && items.length > 0 && <SlowSpinner />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: GUTTER } });
